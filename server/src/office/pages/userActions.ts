import {
  adjustBalance,
  ADJUSTED,
  countAdjustments,
} from '../../accounts/adjustBalance';
import { answerPinReset } from '../../accounts/changePin';
import { parseSerial } from '../../util/identifiers';
import type { Actions, Visit } from '../page';
import { perform } from '../perform';
import {
  readAmount,
  readChoice,
  readOptionalText,
  requireUuid,
} from '../readForm';
import { USER_STRINGS } from '../strings/users';
import { actionForm } from '../view/forms';
import { hint, section } from '../view/parts';

const RESET_APPROVED = 'PIN reset approved';
const RESET_DECLINED = 'PIN reset declined';
const EXPLANATION_MAX_LENGTH = 120;

export async function adjustmentSection(visit: Visit) {
  const words = USER_STRINGS[visit.language];
  return section(
    words.adjust,
    hint(words.adjustHint),
    actionForm(visit, {
      action: ADJUSTED,
      button: words.adjust,
      hidden: { seen: String(await countAdjustments(visit.db, visit.id)) },
      inputs: [
        {
          name: 'direction',
          label: words.direction,
          choices: { '': words.choose, ...words.directions },
        },
        { name: 'amount', label: words.amount },
        {
          name: 'explanation',
          label: words.explanation,
          help: words.explanationHelp,
          isOptional: true,
        },
      ],
      reasonHelp: words.onlyStaffSee,
    })
  );
}

function adjust(visit: Visit) {
  const { form } = visit;
  const userId = requireUuid(visit.id);
  const way = readChoice(form.direction, ['add', 'subtract'], {
    en: 'a direction',
    id: 'arah',
  });
  const amount = readAmount(form.amount) * (way === 'add' ? 1 : -1);
  const explanation = readOptionalText(
    form.explanation,
    { en: 'an explanation for the user', id: 'penjelasan untuk pengguna' },
    EXPLANATION_MAX_LENGTH
  );
  return perform(visit, async (trx) => {
    const seenCount = parseSerial(form.seen);
    const refId = await adjustBalance(
      trx,
      { userId, amount, explanation, seenCount },
      visit.now()
    );
    return {
      userId,
      subject: refId,
      detail: { amount },
      moved: Math.abs(amount),
    };
  });
}

export function pinResetSection(visit: Visit) {
  const words = USER_STRINGS[visit.language];
  return section(
    words.resetRequested,
    hint(words.resetHint),
    actionForm(visit, { action: RESET_APPROVED, button: words.approve }),
    actionForm(visit, { action: RESET_DECLINED, button: words.decline })
  );
}

function answerReset(visit: Visit, answer: 'approved' | 'declined') {
  return perform(visit, (trx) =>
    answerPinReset(trx, requireUuid(visit.id), answer, visit.now())
  );
}

export const userActions: Actions = {
  [ADJUSTED]: adjust,
  [RESET_APPROVED]: (visit) => answerReset(visit, 'approved'),
  [RESET_DECLINED]: (visit) => answerReset(visit, 'declined'),
};
