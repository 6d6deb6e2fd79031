import type { PaymentRecord } from '../../books/paymentRecord';
import type { Trx } from '../../db/database';
import type { Row } from '../../db/tables';
import { depositStatus } from '../../deposits/readDeposits';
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
import type { ActionName, Page, Visit } from '../page';
import { perform } from '../perform';
import { requireUuid } from '../readForm';
import { methodName, rupiah } from '../view/format';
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

const IF_CREDITED: Input = {
  name: 'ifCredited',
  label: 'If it may be credited already',
  choices: { stop: 'Stop and tell me', other: 'It is other money' },
};

/** Once a phone number has been sent: its owner's name, and the deposits that the money could close. */
async function confirmation(visit: Visit, payment: Payment) {
  const { db, form, now } = visit;
  const user = await userByPhone(db, form.beneficiary ?? '');
  if (!user) return undefined;
  const deposits = await depositsToClose(db, user.id, payment);
  const choices = deposits.map((it) => [
    it.reference,
    `${it.reference}: ${rupiah(it.payAmount)} by ${methodName(it.method)}, ${depositStatus(it, now())}`,
  ]);
  const [nearest] = deposits;
  const isLikely =
    nearest &&
    Math.max(nearest.payAmount, payment.amount) <=
      2 * Math.min(nearest.requestedAmount, payment.amount) + 1000;
  const deposit: Input = {
    name: 'deposit',
    label: 'Deposit that it pays',
    choices: { ...Object.fromEntries(choices), none: 'None' },
    value: isLikely ? nearest.reference : 'none',
  };
  const owner = facts({
    'The number belongs to': userLink(visit, {
      userId: user.id,
      name: user.name,
    }),
    'Shop': user.shopName,
  });
  return { userId: user.id, owner, deposit };
}

async function creditForm(
  visit: Visit,
  { payment, deposit }: PaymentRecord,
  action: ActionName,
  button: string
) {
  const confirming = await confirmation(visit, payment);
  const beneficiary = {
    name: 'beneficiary',
    label: 'Deposit reference or phone number',
    help: 'Naming the deposit also marks it as paid.',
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
      IF_CREDITED,
    ],
  });
}

export async function paymentForms(
  visit: Visit,
  record: PaymentRecord
): Promise<Content> {
  const { payment, twins } = record;
  const amount = rupiah(payment.amount);
  const plain = (
    heading: string,
    help: string,
    action: ActionName,
    button: string
  ) =>
    section(
      heading,
      hint(help),
      actionForm(visit, {
        action,
        button,
        hidden: { holder: payment.userId ?? '' },
      })
    );
  if (payment.status === 'dismissed') {
    return plain(
      'Reopen it',
      'It then waits for staff again.',
      REOPENED,
      'Reopen'
    );
  }
  if (payment.status === 'unmatched') {
    return [
      section(
        'Credit it',
        await creditForm(visit, record, CREDITED, `Credit ${amount}`)
      ),
      plain(
        'Dismiss it',
        'For money that was returned, reported twice, or not a deposit.',
        DISMISSED,
        'Dismiss'
      ),
    ];
  }
  const mayBeTwin =
    !payment.isOtherMoney &&
    payment.creditRef === payment.id &&
    twins.some(({ status }) => status === 'credited');
  return [
    section(
      'Move it to another user',
      hint('If this user has already spent it, they will owe it.'),
      await creditForm(visit, record, MOVED, `Move ${amount}`)
    ),
    plain(
      'Take the credit back',
      'For money that was credited twice, or never came. The payment then waits for staff.',
      TAKEN_BACK,
      'Take it back'
    ),
    mayBeTwin
      ? plain(
          'Confirm that it is other money',
          'If the audit takes it for a second credit, and the statement shows both.',
          OTHER_MONEY,
          'Confirm'
        )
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
  work: (trx: Trx, id: string, visit: Visit) => Promise<Payment | Payment[]>
) {
  return (visit: Visit) => {
    const id = requireUuid(visit.id);
    return perform(visit, async (trx) =>
      [await work(trx, id, visit)].flat().map(effectOf)
    );
  };
}

export const paymentActions: Page['actions'] = {
  [CREDITED]: action((trx, id, visit) =>
    creditByHand(trx, id, creditOrder(visit), visit.now())
  ),
  [DISMISSED]: action((trx, id) => dismissPayments(trx, [id])),
  [REOPENED]: action(reopenPayment),
  [MOVED]: action((trx, id, visit) =>
    moveCredit(
      trx,
      id,
      visit.form.holder ?? '',
      creditOrder(visit),
      visit.now()
    )
  ),
  [TAKEN_BACK]: action((trx, id, { form, now }) =>
    takeBackByHand(trx, id, form.holder ?? '', now())
  ),
  [OTHER_MONEY]: action(confirmOtherMoney),
};
