import { randomUUID } from 'node:crypto';
import { lockUserIfOpen } from '../../accounts/lockUser';
import type { Database } from '../../db/database';
import { postToLedger } from '../../ledger/post';
import { FormProblem } from '../page';
import type { Page, Visit } from '../page';
import { perform } from '../perform';
import { readAmount, readChoice, readText, requireUuid } from '../readForm';
import { rupiah } from '../view/format';
import { actionForm } from '../view/forms';
import { hint, section } from '../view/parts';

const ADJUSTED = 'balance adjusted';
const RESET_APPROVED = 'PIN reset approved';
const RESET_DECLINED = 'PIN reset declined';
const EXPLANATION_MAX_LENGTH = 120;

async function countAdjustments(db: Database, userId: string) {
  const { count } = await db
    .selectFrom('auditLog')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('action', '=', ADJUSTED)
    .executeTakeFirstOrThrow();
  return String(count);
}

export async function adjustmentSection(visit: Visit) {
  return section(
    'Adjust the balance',
    hint('For money that was paid in, credit its payment instead.'),
    actionForm(visit, {
      action: ADJUSTED,
      button: 'Adjust the balance',
      hidden: { seen: await countAdjustments(visit.db, visit.id) },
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
        },
      ],
      reasonHelp: 'Only staff see this.',
    })
  );
}

function adjustBalance(visit: Visit) {
  const { form } = visit;
  const userId = requireUuid(visit.id);
  const way = readChoice(form.direction, ['add', 'subtract'], 'a direction');
  const amount = readAmount(form.amount) * (way === 'add' ? 1 : -1);
  const text = readText(
    form.explanation,
    'an explanation for the user',
    EXPLANATION_MAX_LENGTH
  );
  return perform(visit, async (trx) => {
    const user = await lockUserIfOpen(trx, userId);
    if (!user) throw new FormProblem('This account has been deleted.');
    // Two people, or two tabs, may be putting the same thing right.
    if (form.seen !== (await countAdjustments(trx, userId))) {
      throw new FormProblem(
        'This balance was adjusted after you opened the page, so yours was not applied. Check the ledger before sending it again.'
      );
    }
    if (user.balance + amount < 0) {
      throw new FormProblem(`The balance is only ${rupiah(user.balance)}.`);
    }
    const refId = randomUUID();
    await postToLedger(
      trx,
      [{ userId, type: 'adjustment', amount, refId }],
      visit.now()
    );
    await trx
      .insertInto('adjustmentExplanations')
      .values({ refId, userId, text })
      .execute();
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

function answerPinReset(
  visit: Visit,
  answer:
    | { pinResetApprovedAt: Date }
    | { pinResetRequestedAt: null; pinResetDeclinedAt: Date }
) {
  return perform(visit, (trx) =>
    trx
      .updateTable('users')
      .set(answer)
      .where('id', '=', requireUuid(visit.id))
      .where('pinResetRequestedAt', 'is not', null)
      .where('pinResetApprovedAt', 'is', null)
      .returning('id as userId')
      .executeTakeFirstOrThrow(
        () => new FormProblem('This user is not waiting for a PIN reset.')
      )
  );
}

export const userActions: Page['actions'] = {
  [ADJUSTED]: adjustBalance,
  [RESET_APPROVED]: (visit) =>
    answerPinReset(visit, { pinResetApprovedAt: visit.now() }),
  [RESET_DECLINED]: (visit) =>
    answerPinReset(visit, {
      pinResetRequestedAt: null,
      pinResetDeclinedAt: visit.now(),
    }),
};
