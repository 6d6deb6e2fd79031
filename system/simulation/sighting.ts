import { strict as assert } from 'node:assert';
import {
  bcaStatement,
  briStatement,
  forwardNotice,
  NOTIFICATIONS,
  wib,
} from '../../sandbox/src/bank/transfers';
import { NOTICE_SECRET } from '../../sandbox/src/demoSettings';
import { groupBy } from '../../server/src/util/groupBy';
import { ACCOUNTS } from './bank';
import { see, seeDay } from './paymentModel';
import type { RealPayment } from './paymentModel';
import type { World } from './world';

type Source = (world: World, payment: RealPayment) => Promise<void>;

/** Now and then both servers hear it at once. */
function targets({ dice, servers }: World) {
  return dice.chance(30) ? servers : [dice.pick(servers)];
}

const hook: Source = async (world, payment) => {
  const { deposit, modelled, amount, paidAt, payer } = payment;
  see(payment, 'hook');
  const answers = await Promise.all(
    targets(world).map((server) =>
      server.pay(deposit, { id: payer, amount, paidAt })
    )
  );
  if (world.bank.payments.filter((it) => it.modelled === modelled).length > 1)
    return;
  for (const { status } of answers) {
    assert.equal(status, modelled.isPaid ? 'credited' : 'unmatched');
  }
};

const notice: Source = async (world, payment) => {
  const { deposit, amount, paidAt, payer } = payment;
  const words =
    deposit.method === 'qris'
      ? {
          app: 'id.dana',
          title: 'Pembayaran Masuk',
          text: `Rp${amount.toLocaleString('de')} dari ${payer} berhasil diterima DANA Bisnis.`,
        }
      : NOTIFICATIONS[deposit.method as keyof typeof ACCOUNTS](
          payment,
          ACCOUNTS.bank_bri
        );
  see(payment, 'notice');
  const sent = targets(world).map(({ url }) =>
    forwardNotice(url, NOTICE_SECRET, { ...words, at: paidAt })
  );
  for (const { status } of await Promise.all(sent)) assert.equal(status, 200);
};

/** A file also holds the bank's few payments before this one, so files overlap. */
const statement: Source = async (world, payment) => {
  const { method } = payment.deposit;
  const own = world.bank.payments.filter((it) => it.deposit.method === method);
  const end = own.indexOf(payment) + 1;
  const rows = own.slice(Math.max(end - 1 - world.dice.below(3), 0), end);
  const isBooked = ({ bookedAt }: RealPayment) => +bookedAt <= world.now();
  const file =
    method === 'bank_bri'
      ? briStatement(ACCOUNTS.bank_bri, rows)
      : bcaStatement(
          ACCOUNTS.bank_bca,
          rows.map((row) => (isBooked(row) ? row : { ...row, bookedAt: null }))
        );
  const office = await world.office();
  const preview = await office.upload(file, {}, '/statements');
  const form = { ...preview.form('statement imported'), reason: 'Daily' };
  assert.equal((await office.post('/statements', form)).status, 200);
  for (const row of rows) {
    if (method === 'bank_bri') see(row, 'statement');
    else seeDay(row, isBooked(row) ? 'statement' : 'pending', world.now());
  }
};

/** The server finds it whenever it next polls. */
const snapRow: Source = async (world, payment) => {
  if (world.bank.shown.some(({ payer }) => payer === payment.payer)) return;
  world.bank.shown.push({
    ...payment,
    onRead: () => seeDay(payment, 'snap', world.now()),
  });
};

/** The bank takes one payment for its code, of its amount and in its time. */
const snapNotice: Source = async (world, payment) => {
  const { deposit, amount, paidAt } = payment;
  const { snap } = world.bank;
  const code = snap.vault.codes.findLast(
    (it) => it.qrContent === deposit.qrString
  );
  assert(code, 'the bank made no code');
  const isTaken = code.paidAt && !payment.seenBy.has('snap');
  if (isTaken || amount !== code.amount || paidAt > code.endsAt) return;
  code.paidAt = paidAt;
  see(payment, 'snap');
  const sent = targets(world).map(({ url }) => snap.notify(url, code));
  for (const answer of await Promise.all(sent)) assert.equal(answer, '2005200');
};

/** Staff stop when they are told of a payment like it. */
const hand: Source = async (world, payment) => {
  const { deposit, amount, paidAt, payer } = payment;
  const { text, status } = await (
    await world.office()
  ).act('/payments', 'payment recorded', {
    method: deposit.method,
    amount: String(amount),
    paidAt: wib(paidAt).slice(0, 16),
    statementId: payer,
    reference: deposit.reference,
  });
  if (status === 200) see(payment, 'hand', +paidAt - (+paidAt % 60_000));
  else assert.match(text, /already recorded/);
};

export const SOURCES = {
  bank_bca: [hook, notice, statement, snapRow, hand],
  bank_bri: [hook, notice, statement, hand],
  qris: [hook, notice, snapNotice, hand],
  store_cash: [hook, hand],
};

/** None is dropped, and none is counted twice, however many sources saw it. */
export async function comparePayments({ bank, servers: [server] }: World) {
  const stored = await server.context.db
    .selectFrom('payments')
    .selectAll()
    .execute();
  const storedAs = groupBy(
    stored,
    ({ method, amount }) => `${method} ${amount}`
  );
  const seen = bank.payments.filter(({ seenBy }) => seenBy.size > 0);
  const alike = groupBy(
    seen,
    ({ deposit, amount }) => `${deposit.method} ${amount}`
  );
  assert.equal(storedAs.size, alike.size, 'the amounts that were paid');
  for (const [name, payments] of alike) {
    const count = storedAs.get(name)?.length ?? 0;
    const bySource = groupBy(
      payments.flatMap(({ seenBy }) => [...seenBy]),
      String
    );
    const least = Math.max(
      ...[...bySource.values()].map(({ length }) => length)
    );
    assert(count >= least, `a payment of ${name} was dropped`);
    assert(payments.length > 1 || count === 1, `${name} was recorded twice`);
  }
  const credited = stored.filter(({ status }) => status === 'credited').length;
  const paid = new Set(
    seen.map(({ modelled }) => modelled).filter(({ isPaid }) => isPaid)
  );
  assert.equal(credited, paid.size, 'the number of credits');

  const sources = ['hook', 'notice', 'statement', 'pending', 'snap', 'hand'];
  return {
    paymentsCredited: credited,
    paymentsUnmatched: stored.length - credited,
    paymentsSeenThrice: seen.filter(({ seenBy }) => seenBy.size >= 3).length,
    ...Object.fromEntries(
      sources.map((source) => [
        `seenBy ${source}`,
        seen.filter(({ seenBy }) => seenBy.has(source)).length,
      ])
    ),
  };
}
