import { expect, test } from 'vitest';
import { activate } from '../../../server/src/fulfilment/testing/activate';
import { useSandbox } from '../testing/useSandbox';

const sandbox = useSandbox();

test('a throttled supplier takes every serial of a batch in the end, once', async () => {
  await sandbox.setSupplier('throttle');
  const user = await sandbox.signUp({ balance: 200_000 });
  const serials = await activate(user, 16);
  await Promise.all(serials.map(({ id }) => user.settled(id)));
  const purchases = await sandbox.purchases();
  expect(purchases.map(({ status, sends }) => [status, sends])).toEqual(
    Array(16).fill(['success', 1])
  );
});

test('while throttled, calls beyond five a second get 429', async () => {
  await sandbox.setSupplier('throttle');
  const answers = await Promise.all(
    Array.from({ length: 100 }, () =>
      fetch(`${sandbox.world.supplier.url}/trx`)
    )
  );
  expect(answers.map(({ status }) => status)).toContain(429);
});

test('a refused login refunds the order', async () => {
  await sandbox.setSupplier('refuse_login');
  const user = await sandbox.signUp({ balance: 100_000 });
  expect(await user.settled((await user.buy()).id)).toMatchObject({
    status: 'refunded',
    failReason: 'unavailable',
  });
});
