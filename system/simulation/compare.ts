import { strict as assert } from 'node:assert';
import { auditMoney } from '../../server/src/books/audit';
import { comparePayments } from './sighting';
import type { Actor, World } from './world';

const STATUS_AFTER = { success: 'success', failed: 'refunded' };

export async function compareAccount({ account, clients }: Actor) {
  const { balance, owed } = await clients[0].me();
  assert.deepEqual(
    { balance, owed },
    { balance: account.balance, owed: account.owed }
  );
}

/** Holds the database against the model and against the supplier's own record. */
export async function compareEverything(world: World) {
  const {
    model,
    actors,
    reserve,
    servers: [server],
  } = world;
  const { db } = server.context;
  for (const actor of actors) await compareAccount(actor);

  const attempts = await db
    .selectFrom('sales')
    .innerJoin('attempts', 'saleId', 'id')
    .select(['id', 'attempts.reference', 'sales.status', 'price'])
    .execute();
  const left = new Set(
    [...model.orders.values()].flatMap((it) => it.leftReference ?? [])
  );
  const rows = attempts.filter(({ reference }) => !left.has(String(reference)));
  const alerts = await db
    .selectFrom('alerts')
    .select(['saleId', 'kind'])
    .where('resolvedAt', 'is', null)
    .execute();
  assert.deepEqual(
    alerts.filter(
      ({ kind }) => kind !== 'contradiction' && kind !== 'source_quiet'
    ),
    []
  );
  const raised = new Set(alerts.map(({ saleId }) => saleId));
  const purchases = [
    ...(await server.purchases()),
    ...(await reserve.purchases()),
  ];
  const bought = new Map(
    purchases.map((purchase) => [String(purchase.reference), purchase])
  );
  for (const reference of left) {
    assert.equal(
      bought.get(reference)?.status ?? 'failed',
      'failed',
      `${reference} was bought at both suppliers`
    );
  }
  assert.equal(rows.length, model.orders.size, 'the number of orders');
  assert.equal(bought.size, purchases.length, 'an order was bought twice');

  let reversed = 0;
  for (const { id, reference, status, price } of rows) {
    const order = model.orders.get(String(reference));
    assert.deepEqual(
      { reference, status, price, isRaised: raised.has(id) },
      {
        reference,
        status: order?.verdict ? STATUS_AFTER[order.verdict] : 'pending',
        price: order?.price,
        isRaised: order?.contradiction === 'open',
      }
    );
    const purchase = bought.get(String(reference));
    assert.equal(purchase?.sends ?? 1, 1, `${reference} was sent twice`);
    // The two can differ only where the supplier went back on its word.
    if (order?.isReversed) reversed += 1;
    else if (status !== 'pending') {
      assert.equal(
        status === 'success',
        purchase?.status === 'success',
        `${reference} differs from what was delivered`
      );
    }
  }

  assert.deepEqual(
    (await auditMoney(db)).filter(({ breaches }) => breaches > 0),
    []
  );

  const counted = (status: string) =>
    rows.filter((row) => row.status === status).length;
  const orders = [...model.orders.values()];
  const corrected = orders.filter(({ isCorrected }) => isCorrected);
  return {
    succeeded: counted('success'),
    refunded: counted('refunded'),
    pending: counted('pending'),
    reversed,
    deliveredBySecond: orders.filter(
      (it) => it.leftReference && it.verdict === 'success'
    ).length,
    sentAgain: orders.filter(({ sends }) => sends > 1).length,
    successesReversed: corrected.filter((it) => it.verdict === 'failed').length,
    lateSuccesses: corrected.filter((it) => it.verdict === 'success').length,
    reportsRejected: orders.filter((it) => it.contradiction === 'rejected')
      .length,
    ...(await comparePayments(world)),
    totalBalance: actors.reduce((sum, { account }) => sum + account.balance, 0),
  };
}
