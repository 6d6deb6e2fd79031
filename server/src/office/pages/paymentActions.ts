import type { PaymentRecord } from '../../books/paymentRecord';
import type { Trx } from '../../db/database';
import type { Row } from '../../db/tables';
import { depositsToClose, userByPhone } from '../../payments/beneficiary';
import {
  confirmOtherMoney,
  creditByHand,
  dismissPayments,
  moveCredit,
  reopenPayment,
  takeBackByHand,
} from '../../payments/byHand';
import type { CreditOrder } from '../../payments/byHand';
import type { ActionName, Actions, Visit } from '../page';
import { perform } from '../perform';
import { requireUuid } from '../readForm';
import { PAYMENT_RECORD_STRINGS } from '../strings/payment';
import { depositStatusText, methodName } from '../view/format';
import { actionForm } from '../view/forms';
import type { Input } from '../view/forms';
import { facts, hint, section, userLink } from '../view/parts';
import type { Content } from '../view/parts';
import { effectOf } from './paymentParts';

type Payment = Row<'payments'>;

const CREDITED = 'payment credited';
const DISMISSED = 'payment dismissed';
const REOPENED = 'payment reopened';
const MOVED = 'credit moved';
const TAKEN_BACK = 'credit taken back';
const OTHER_MONEY = 'payment confirmed as other money';

/** Once a phone number has been sent: its owner's name, and the deposits that the money could close. */
async function confirmation(visit: Visit, payment: Payment) {
  const words = PAYMENT_RECORD_STRINGS[visit.language];
  const { db, form } = visit;
  const user = await userByPhone(db, form.beneficiary ?? '');
  if (!user) return undefined;
  const deposits = await depositsToClose(db, user.id, payment);
  const choices = deposits.map((it) => [
    it.reference,
    `${it.reference}: ${words.amountBy(visit.rupiah(it.payAmount), methodName(visit, it.method))}, ${depositStatusText(visit, it).toLowerCase()}`,
  ]);
  const [nearest] = deposits;
  const isLikely =
    nearest &&
    Math.max(nearest.payAmount, payment.amount) <=
      2 * Math.min(nearest.requestedAmount, payment.amount) + 1000;
  const deposit: Input = {
    name: 'deposit',
    label: words.depositPaid,
    choices: { ...Object.fromEntries(choices), none: words.none },
    value: isLikely ? nearest.reference : 'none',
  };
  const owner = facts({
    [words.belongsTo]: userLink(visit, {
      userId: user.id,
      name: user.name,
    }),
    [words.shop]: user.shopName,
  });
  return { userId: user.id, owner, deposit };
}

async function creditForm(
  visit: Visit,
  { payment, deposit }: PaymentRecord,
  action: ActionName,
  button: string
) {
  const words = PAYMENT_RECORD_STRINGS[visit.language];
  const confirming = await confirmation(visit, payment);
  const beneficiary = {
    name: 'beneficiary',
    label: words.beneficiary,
    help: words.beneficiaryHelp,
    value: visit.query.to ?? (action === CREDITED ? deposit?.reference : ''),
  };
  return actionForm(visit, {
    action,
    button,
    above: confirming?.owner,
    hidden: { confirmed: confirming?.userId, holder: payment.userId ?? '' },
    inputs: [
      beneficiary,
      ...(confirming ? [confirming.deposit] : []),
      {
        name: 'ifCredited',
        label: words.ifCredited,
        choices: words.ifCreditedChoices,
      },
    ],
  });
}

export async function paymentForms(
  visit: Visit,
  record: PaymentRecord
): Promise<Content> {
  const words = PAYMENT_RECORD_STRINGS[visit.language];
  const { payment, twins } = record;
  const amount = visit.rupiah(payment.amount);
  const plain = (action: ActionName, text: typeof words.reopen) =>
    section(
      text.heading,
      hint(text.hint),
      actionForm(visit, {
        action,
        button: text.button,
        hidden: { holder: payment.userId ?? '' },
      })
    );
  if (payment.status === 'dismissed') return plain(REOPENED, words.reopen);
  if (payment.status === 'unmatched') {
    return [
      section(
        words.creditIt,
        await creditForm(visit, record, CREDITED, words.credit(amount))
      ),
      plain(DISMISSED, words.dismiss),
    ];
  }
  const mayBeTwin =
    !payment.isOtherMoney &&
    payment.creditRef === payment.id &&
    twins.some(({ status }) => status === 'credited');
  return [
    section(
      words.moveIt,
      hint(words.moveHint),
      await creditForm(visit, record, MOVED, words.move(amount))
    ),
    plain(TAKEN_BACK, words.takeBack),
    mayBeTwin && visit.may(OTHER_MONEY)
      ? plain(OTHER_MONEY, words.otherMoney)
      : null,
  ];
}

function creditOrder({ form }: Visit): CreditOrder {
  return {
    typed: form.beneficiary ?? '',
    confirmedUserId: form.confirmed,
    depositReference: form.deposit,
    isOtherMoney: form.ifCredited === 'other',
  };
}

function action(
  money: 'moves' | 'stays',
  work: (trx: Trx, id: string, visit: Visit) => Promise<Payment | Payment[]>
) {
  return (visit: Visit) => {
    const id = requireUuid(visit.id);
    return perform(visit, async (trx) =>
      // A moved credit has a row for each user, and counts once.
      [await work(trx, id, visit)].flat().map((payment, at) => ({
        ...effectOf(payment),
        moved: money === 'moves' && at === 0 ? payment.amount : 0,
      }))
    );
  };
}

export const paymentActions: Actions = {
  [CREDITED]: action('moves', (trx, id, visit) =>
    creditByHand(trx, id, creditOrder(visit), visit.now())
  ),
  [DISMISSED]: action('stays', (trx, id) => dismissPayments(trx, [id])),
  [REOPENED]: action('stays', reopenPayment),
  [MOVED]: action('moves', (trx, id, visit) =>
    moveCredit(
      trx,
      id,
      visit.form.holder ?? '',
      creditOrder(visit),
      visit.now()
    )
  ),
  [TAKEN_BACK]: action('moves', (trx, id, { form, now }) =>
    takeBackByHand(trx, id, form.holder ?? '', now())
  ),
};

/** It silences the audit, which is the check on support. */
export const ownersPaymentActions: Actions = {
  [OTHER_MONEY]: action('stays', confirmOtherMoney),
};
