import { sql } from 'kysely';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { useSandbox } from '../../../sandbox/src/testing/useSandbox';

const sandbox = useSandbox();
beforeAll(() => sandbox.setSupplier('hold'));

async function twoSentOrders() {
  const user = await sandbox.signUp({ balance: 100_000 });
  const orders = [await user.buy(), await user.buy()];
  await sandbox.workers.runDue();
  for (const order of orders) {
    const purchases = await sandbox.purchases();
    order.reference = purchases.find(
      (it) => it.transactionId === order.id
    ).reference;
  }
  const read = () => Promise.all(orders.map(({ id }) => user.transaction(id)));
  return { user, orders, read };
}

/** In one tick, so that they form one group. */
function succeedTogether(...news) {
  return Promise.all(
    news.map(([{ reference }, sn]) =>
      sandbox.context
        .settle({
          reference: Number(reference),
          read: () => ({
            verdict: 'success',
            evidence: 'status',
            text: sn,
            sn,
          }),
          source: 'callback',
        })
        .catch(({ code }) => code)
    )
  );
}

test('each order in a group gets its own SN, and a second report on one is still heard', async () => {
  const {
    orders: [first, second],
    read,
  } = await twoSentOrders();
  expect(
    await succeedTogether(
      [second, 'B "2"'],
      [{ reference: 1 }, 'X'],
      [first, 'A\\1'],
      [first, 'OTHER']
    )
  ).toEqual([true, false, true, true]);

  expect(await read()).toMatchObject([{ sn: 'A\\1' }, { sn: 'B "2"' }]);
  const alerts = sandbox.context.db.selectFrom('alerts').selectAll();
  expect(await alerts.execute()).toMatchObject([
    { kind: 'contradiction', saleId: first.id },
  ]);
});

test("a fault in one order's settlement stops only that order", async () => {
  const { db } = sandbox.context;
  const {
    user,
    orders: [first, second],
    read,
  } = await twoSentOrders();
  await sql`alter table sales add constraint faulty check (sn <> 'faulty')`.execute(
    db
  );
  onTestFinished(() =>
    sql`alter table sales drop constraint faulty`.execute(db)
  );

  expect(await succeedTogether([first, 'faulty'], [second, 'sound'])).toEqual([
    'service_busy',
    true,
  ]);
  expect(await read()).toMatchObject([
    { status: 'pending' },
    { status: 'success' },
  ]);
  expect(await user.balance()).toBe(50_000);
});
