import {
  ADJUSTED,
  adjustBalance,
  countAdjustments,
} from '../../accounts/adjustBalance';
import { answerPinReset } from '../../accounts/changePin';
import { parseSerial } from '../../util/identifiers';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import {
  readAmount,
  readChoice,
  readOptionalText,
  requireUuid,
} from '../readForm';
import { actionForm } from '../view/forms';
import { hint, section } from '../view/parts';

const RESET_APPROVED = 'PIN reset approved';
const RESET_DECLINED = 'PIN reset declined';
const EXPLANATION_MAX_LENGTH = 120;

export async function adjustmentSection(visit: Visit) {
  return section(
    'Adjust the balance',
    hint('For money that was paid in, credit its payment instead.'),
    actionForm(visit, {
      action: ADJUSTED,
      button: 'Adjust the balance',
      hidden: { seen: String(await countAdjustments(visit.db, visit.id)) },
      inputs: [
        {
          name: 'direction',
          label: 'Direction',
          choices: { '': 'Choose', 'add': 'Add', 'subtract': 'Subtract' },
        },
        { name: 'amount', label: 'Amount' },
        {
          name: 'explanation',
          label: 'Explanation for the user',
          help: 'Shown on their statement, as you write it.',
          isOptional: true,
        },
      ],
      reasonHelp: 'Only staff see this.',
    })
  );
}

function adjust(visit: Visit) {
  const { form } = visit;
  const userId = requireUuid(visit.id);
  const way = readChoice(form.direction, ['add', 'subtract'], 'a direction');
  const amount = readAmount(form.amount) * (way === 'add' ? 1 : -1);
  const explanation = readOptionalText(
    form.explanation,
    'an explanation for the user',
    EXPLANATION_MAX_LENGTH
  );
  return perform(visit, async (trx) => {
    const seenCount = parseSerial(form.seen);
    const refId = await adjustBalance(
      trx,
      { userId, amount, explanation, seenCount },
      visit.now()
    );
    return { userId, subject: refId, detail: { amount } };
  });
}

export function pinResetSection(visit: Visit) {
  return section(
    'PIN reset requested',
    hint(
      'Whoever holds the phone can ask for this, so first make sure that it is the owner. An approval lasts a day, and the user then chooses a PIN in the app.'
    ),
    actionForm(visit, { action: RESET_APPROVED, button: 'Approve the reset' }),
    actionForm(visit, { action: RESET_DECLINED, button: 'Decline the reset' })
  );
}

function answerReset(visit: Visit, answer: 'approved' | 'declined') {
  return perform(visit, (trx) =>
    answerPinReset(trx, requireUuid(visit.id), answer, visit.now())
  );
}

export const userActions: Page['actions'] = {
  [ADJUSTED]: adjust,
  [RESET_APPROVED]: (visit) => answerReset(visit, 'approved'),
  [RESET_DECLINED]: (visit) => answerReset(visit, 'declined'),
};
