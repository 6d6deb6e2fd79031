import { sql } from 'kysely';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { PIN, randomPhone, withKey } from '../../../sandbox/src/testing/client';
import { useSandbox } from '../../../sandbox/src/testing/useSandbox';

const sandbox = useSandbox();
beforeAll(() => sandbox.setSupplier('hold'));
const funded = (balance = 200_000) => sandbox.signUp({ balance });
const changeProduct = (code, changes) =>
  sandbox.context.db
    .updateTable('products')
    .set(changes)
    .where('code', '=', code)
    .execute();
const changeOffer = (code, changes) =>
  sandbox.context.db
    .updateTable('offers')
    .set(changes)
    .where('productCode', '=', code)
    .execute();

test('an order debits its price and starts pending, as it will be read later', async () => {
  const user = await funded(100_000);
  const order = await user.buy({ destination: '+62 812-3456-7890' });
  expect(order).toMatchObject({
    status: 'pending',
    destination: '081234567890',
    price: 25_000,
    sellPrice: 25_000,
  });
  expect(order).not.toHaveProperty('cost');
  expect(await user.transaction(order.id)).toEqual(order);
  expect(await user.balance()).toBe(75_000);
});

test.each([
  [{ destination: '0215551234' }, 'destination_invalid'],
  [{ productCode: 'PLN20', destination: '1234567890' }, 'destination_invalid'],
  [
    { productCode: 'EMONEY20', destination: '1'.repeat(15) },
    'destination_invalid',
  ],
  [{ productCode: 'ML28', destination: '12345678' }, 'zone_invalid'],
  [{ productCode: 'TSELDATA150' }, 'out_of_stock'],
  [{ productCode: 'NOPE' }, 'not_found'],
  [{ productCode: 'TSELDATA100' }, 'balance_too_low'],
  [{ expectedPrice: 24_000 }, 'price_changed'],
  [{ productCode: 'PLNBILL', destination: '530000000001' }, 'inquiry_required'],
])('%j is refused as %s and charges nothing', async (fields, code) => {
  const user = await funded(50_000);
  expect((await user.order(fields)).code).toBe(code);
  expect(await user.balance()).toBe(50_000);
});

test('a price that moved since the last order needs a new confirmation', async () => {
  const user = await funded();
  const { productCode, price } = await user.buy({ productCode: 'TSEL15' });
  await changeProduct(productCode, { basePrice: price + 100 });
  expect(
    (await user.order({ productCode, expectedPrice: price })).body.error
  ).toMatchObject({ code: 'price_changed', price: price + 100 });
});

test('a product is refused during its closed hours', async () => {
  const user = await funded();
  await changeOffer('TSEL5', {
    closedHours: { from: '23:30', until: '00:30' },
  });
  await sandbox.advanceToMidnight(600);
  expect((await user.order({ productCode: 'TSEL5' })).code).toBe(
    'product_closed'
  );
  await sandbox.advance(1260);
  expect((await user.order({ productCode: 'TSEL5' })).code).toBe('ok');
});

test('a new kind of product sells from data alone', async () => {
  const { db } = sandbox.context;
  const user = await funded();
  const { headers } = await user.send('GET', '/catalogue');
  const conditional = () =>
    user.send('GET', '/catalogue', undefined, {
      'if-none-match': headers.get('etag'),
    });
  expect((await conditional()).status).toBe(304);

  const model = await db
    .selectFrom('categories')
    .selectAll()
    .where('code', '=', 'e_money')
    .executeTakeFirst();
  await db
    .insertInto('categories')
    .values({ ...model, code: 'tv', destinationPattern: '^9\\d{5}$' })
    .execute();
  await changeProduct('TAPCASH20', { categoryCode: 'tv' });
  expect(
    (await conditional()).body.categories.map(({ code }) => code)
  ).toContain('tv');
  expect(
    (await user.buy({ productCode: 'TAPCASH20', destination: '900 001' }))
      .categoryCode
  ).toBe('tv');
});

test("one user's refusal leaves the orders that share its commit alone", async () => {
  const users = await Promise.all([funded(), funded(0), funded(), funded()]);
  await Promise.all(users.map((user) => user.order({ productCode: 'NOPE' })));
  const answers = await Promise.all(
    users.map((user, at) => user.order(at === 2 ? { pin: '000000' } : {}))
  );
  expect(answers.map(({ code }) => code)).toEqual([
    'ok',
    'balance_too_low',
    'pin_wrong',
    'ok',
  ]);
  expect(await Promise.all(users.map((user) => user.balance()))).toEqual([
    175_000, 0, 200_000, 175_000,
  ]);
});

test("a fault in one order's write stops only that order", async () => {
  const { db } = sandbox.context;
  const users = await Promise.all([funded(), funded(), funded()]);
  await Promise.all(users.map((user) => user.order({ productCode: 'NOPE' })));
  await sql`alter table sales add constraint faulty check (order_key <> 'faulty')`.execute(
    db
  );
  onTestFinished(() =>
    sql`alter table sales drop constraint faulty`.execute(db)
  );

  const answers = await Promise.all(
    users.map((user, at) => user.order({}, at === 1 ? 'faulty' : 'sound'))
  );
  expect(answers.map(({ code }) => code)).toEqual(['ok', 'service_busy', 'ok']);
  expect(await Promise.all(users.map((user) => user.balance()))).toEqual([
    175_000, 200_000, 175_000,
  ]);
});

describe('a session that has ordered before', () => {
  async function regular() {
    const user = await funded();
    await user.buy();
    return user;
  }

  test.each([
    ['right', PIN],
    ['wrong', '000000'],
  ])(
    'buys nothing after sign-out, and learns nothing of a %s PIN',
    async (_, pin) => {
      const user = await regular();
      const { id } = await user.me();
      await user.call('POST', '/auth/sign-out');

      expect((await user.order({ pin })).code).toBe('session_invalid');
      expect(
        await sandbox.context.db
          .selectFrom('users')
          .select(['balance', 'pinFailCount'])
          .where('id', '=', id)
          .executeTakeFirst()
      ).toEqual({ balance: 175_000, pinFailCount: 0 });
    }
  );

  test.each([
    ['new', '735190', 'ok'],
    ['old', PIN, 'pin_wrong'],
  ])(
    'knows the %s PIN for what it is straight after a change',
    async (_, pin, code) => {
      const user = await regular();
      await user.call('POST', '/me/pin', { currentPin: PIN, newPin: '735190' });
      expect((await user.order({ pin })).code).toBe(code);
    }
  );

  test('obeys a PIN lock from another route', async () => {
    const user = await regular();
    const guess = { currentPin: '000000', newPin: '735190' };
    for (let tries = 0; tries < 3; tries += 1) {
      await user.send('POST', '/me/pin', guess);
    }
    expect((await user.order()).code).toBe('pin_locked');
  });

  test('still ends when it has been idle', async () => {
    const user = await regular();
    await sandbox.advance(31 * 24 * 3600);
    expect((await user.order()).code).toBe('session_invalid');
  });
});

describe('keys', () => {
  test('a repeated key returns its order ahead of the PIN, stock and duplicate checks', async () => {
    const user = await funded();
    const purchase = { productCode: 'TSEL10', destination: '081234567890' };
    const { body: first } = await user.order(purchase, 'key');
    await changeOffer('TSEL10', { inStock: false });
    const { body: again } = await user.order(
      { ...purchase, destination: '+6281234567890', pin: '000000' },
      'key'
    );
    expect(again.id).toBe(first.id);
    expect(await user.balance()).toBe(200_000 - first.price);
  });

  test("a key is refused for another purchase, and is its owner's alone", async () => {
    const [user, other] = [await funded(), await funded()];
    await user.order({}, 'key');
    expect((await user.order({}, 'key')).code).toBe('key_reused');
    expect((await other.order({}, 'key')).code).toBe('ok');
  });

  test('resolving gives the order, or kills the key', async () => {
    const user = await funded();
    const resolve = async (key) =>
      (await user.call('POST', '/orders/resolve', undefined, withKey(key)))
        .transactions;
    const { body } = await user.order({}, 'sent');
    expect(await resolve('sent')).toMatchObject([{ id: body.id }]);
    expect(await resolve('late')).toEqual([]);
    expect((await user.order({}, 'late')).code).toBe('key_abandoned');
    expect(await user.balance()).toBe(175_000);
  });
});

describe('the duplicate guard', () => {
  test('one "buy again" allows one repeat', async () => {
    const user = await funded();
    const first = await user.buy({ destination: '081234567890' });
    const refused = await user.order({ destination: '62 812 3456 7890' });
    expect([refused.status, refused.body.error.transactionId]).toEqual([
      409,
      first.id,
    ]);
    const repeat = { destination: first.destination, repeatOf: first.id };
    const second = await user.buy(repeat);
    expect((await user.order(repeat)).body.error.transactionId).toBe(second.id);
  });

  test('it lasts two minutes, or while the order is pending, and ignores refunds', async () => {
    const user = await funded();
    const [pending, succeeded, refunded] = [
      await user.buy(),
      await user.buy(),
      await user.buy(),
    ];
    await sandbox.sendResult(succeeded.id, 'success');
    await sandbox.sendResult(refunded.id, 'failed');
    const again = async ({ destination }) =>
      (await user.order({ destination })).code;
    expect([await again(succeeded), await again(refunded)]).toEqual([
      'duplicate_order',
      'ok',
    ]);
    await sandbox.advance(121);
    expect([await again(succeeded), await again(pending)]).toEqual([
      'ok',
      'duplicate_order',
    ]);
  });

  test('another zone is another destination', async () => {
    const user = await funded();
    const inZone = async (zoneId) =>
      (
        await user.order({
          productCode: 'ML28',
          destination: '12345678',
          zoneId,
        })
      ).code;
    expect([
      await inZone('2001'),
      await inZone('2002'),
      await inZone('(2001)'),
    ]).toEqual(['ok', 'ok', 'duplicate_order']);
  });
});

describe('batches', () => {
  const serials = (count, first = 1) =>
    Array.from({ length: count }, (_, at) =>
      String(first + at).padStart(12, '0')
    );
  const batch = (user, destinations, key, productCode = 'TSELVOUCHER') =>
    user.send(
      'POST',
      '/orders/batch',
      { productCode, destinations, pin: PIN },
      withKey(key)
    );

  test('each serial is its own transaction, placed once however often it is sent', async () => {
    const user = await funded();
    const [first, again] = await Promise.all([
      batch(user, serials(5), 'key'),
      batch(user, serials(5), 'key'),
    ]);
    const { transactions } = first.body;
    expect(transactions.map(({ destination }) => destination)).toEqual(
      serials(5)
    );
    expect(again.body.transactions.map(({ id }) => id)).toEqual(
      transactions.map(({ id }) => id)
    );
    await sandbox.sendResult(transactions[1].id, 'failed');
    await sandbox.sendResult(transactions[2].id, 'success');
    expect(await user.balance()).toBe(200_000 - 4 * transactions[0].price);

    const priced = await user.call(
      'PATCH',
      `/batches/${transactions[0].batchId}`,
      { sellPrice: 11_000 }
    );
    expect(
      priced.transactions.map(({ sellPrice }) => sellPrice === 11_000)
    ).toEqual(Array(5).fill(true));
    await user.buy();
    const { recent, pendingCount } = await user.call('GET', '/overview');
    expect(recent.map((sale) => sale.batch)).toEqual([
      null,
      { pending: 3, success: 1, refunded: 1 },
    ]);
    expect(pendingCount).toBe(4);
  });

  test('one bad serial, or too little balance, charges nothing and says why', async () => {
    const user = await funded(50_000);
    const [one, two] = serials(2);
    expect(
      (await batch(user, [one, '123', two, '0000 0000 0001'])).body.error
    ).toMatchObject({
      code: 'destination_invalid',
      problems: [
        { destination: '123', fault: 'malformed' },
        { destination: one, fault: 'repeated' },
      ],
    });
    expect((await batch(user, serials(6))).body.error).toMatchObject({
      code: 'balance_too_low',
      shortfall: 4000,
    });
    expect((await batch(user, serials(201))).body.error.field).toBe(
      'destinations'
    );
    expect(
      (await batch(user, [randomPhone()], undefined, 'TSELDATA25')).code
    ).toBe('batch_not_allowed');
    expect(await user.balance()).toBe(50_000);
  });

  test('an activated or pending serial is named, and a failed one can be retried', async () => {
    const user = await funded();
    const [pending, activated, failed] = (await batch(user, serials(3))).body
      .transactions;
    await sandbox.sendResult(activated.id, 'success');
    await sandbox.sendResult(failed.id, 'failed');
    await sandbox.advance(200);
    const problems = [
      { destination: pending.destination, fault: 'pending' },
      { destination: activated.destination, fault: 'activated' },
    ];
    expect(
      await user.call('POST', '/orders/batch/check', {
        productCode: 'TSELVOUCHER',
        destinations: serials(3),
      })
    ).toEqual({ problems });
    expect((await batch(user, serials(3))).body.error).toMatchObject({
      code: 'serial_used',
      problems,
    });
    expect(
      (
        await user.order({
          productCode: 'TSELVOUCHER14',
          destination: activated.destination,
        })
      ).code
    ).toBe('serial_used');
    expect((await batch(user, [failed.destination])).code).toBe('ok');
  });
});
