import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PIN, withKey } from '../../../sandbox/src/testing/client';
import { useSandbox } from '../../../sandbox/src/testing/useSandbox';

const sandbox = useSandbox();
const ID = '00000000-0000-4000-8000-000000000000';

async function operations() {
  const { paths } = await sandbox.call('GET', '/openapi.json');
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      path,
      method: method.toUpperCase(),
      ...operation,
    }))
  );
}

test('only signing in, health and the hooks are open without a session', async () => {
  const open = [];
  for (const { method, path, security } of await operations()) {
    const { code } = await sandbox.send(method, path.replace(/{\w+}/, ID));
    expect([path, code === 'session_invalid']).toEqual([
      path,
      security !== undefined,
    ]);
    if (!security) open.push(path);
  }
  expect([...new Set(open)].sort()).toEqual([
    '/auth/otp',
    '/auth/verify',
    '/health',
    '/hooks/notices',
    '/hooks/payments',
    '/hooks/supplier/{secret}',
  ]);
});

test("no user can read or change another's data", async () => {
  const [owner, other] = [
    await sandbox.signUp({ balance: 500_000 }),
    await sandbox.signUp(),
  ];
  const batch = {
    productCode: 'TSELVOUCHER',
    destinations: ['000000000001'],
    pin: PIN,
  };
  const [sale] = (
    await owner.call('POST', '/orders/batch', batch, withKey('key'))
  ).transactions;
  await sandbox.sendResult(sale.id, 'success');
  const deposit = await owner.deposit(50_000);
  const inquiry = await owner.call('POST', '/inquiries', {
    billerCode: 'PLNBILL',
    customerId: '530000000001',
  });
  const ids = {
    transactions: sale.id,
    batches: sale.batchId,
    deposits: deposit.id,
    inquiries: inquiry.id,
  };

  const byId = (await operations()).filter(({ path }) => path.includes('{id}'));
  expect(byId).toHaveLength(9);
  for (const { method, path } of byId) {
    const request = [
      method,
      path.replace('{id}', ids[path.split('/')[1]]),
      {
        PATCH: { sellPrice: 1 },
        PUT: { name: 'Ani' },
        POST: { text: 'Belum masuk' },
      }[method],
    ];
    expect([path, (await other.send(...request)).code]).toEqual([
      path,
      'not_found',
    ]);
    expect([path, (await owner.send(...request)).code]).toEqual([path, 'ok']);
  }
  for (const path of [
    `/transactions?ids=${sale.id}`,
    '/transactions?q=0001',
    '/deposits',
    '/transactions?q=ani',
    '/customers',
    '/ledger',
  ]) {
    expect((await other.call('GET', path)).items).toEqual([]);
  }
  expect(
    await other.call('POST', '/orders/resolve', undefined, withKey('key'))
  ).toEqual({ transactions: [] });
});

test.each([
  ['POST', '/auth/otp', { phone: '0215551234' }, 'phone'],
  ['POST', '/auth/otp', [], 'body'],
  [
    'POST',
    '/orders',
    { productCode: 'TSEL5', destination: 81234567890, pin: PIN },
    'destination',
  ],
  [
    'POST',
    '/orders',
    { productCode: 'TSEL5', destination: '081234567890', pin: 482913 },
    'pin',
  ],
  ['POST', '/deposits', { amount: 50_000.5, method: 'qris' }, 'amount'],
  ['POST', '/deposits', { amount: 50_000, method: 'cheque' }, 'method'],
  ['PATCH', '/me', { balance: 1 }, 'balance'],
  ['GET', '/transactions?cursor=x', undefined, 'cursor'],
  ['GET', '/transactions?from=yesterday', undefined, 'from'],
  ['GET', '/transactions?q=%00', undefined, 'q'],
  ['GET', '/transactions/7', undefined, 'id'],
  ['GET', '/transactions/%E0%A4%A', undefined, 'url'],
])('%s %s with %j names the field %s', async (method, path, body, field) => {
  const answer = await (
    await sandbox.signUp()
  ).send(method, path, body, withKey());
  expect([answer.status, answer.body.error.field]).toEqual([400, field]);
});

test('a missing key, broken JSON, a huge body and an unknown path get coded answers', async () => {
  const user = await sandbox.signUp();
  expect((await user.send('POST', '/orders/resolve')).body.error.field).toBe(
    'idempotency-key'
  );
  const broken = await fetch(`${sandbox.url}/auth/otp`, {
    method: 'POST',
    body: '{',
    headers: { 'content-type': 'application/json' },
  });
  expect((await broken.json()).error).toMatchObject({
    code: 'invalid_request',
    field: 'body',
  });
  expect(
    (await user.send('PATCH', '/me', { name: 'a'.repeat(70_000) })).code
  ).toBe('request_too_large');
  expect((await user.send('GET', '/nowhere')).code).toBe('not_found');
});

test('no value in any field makes the server fail', async () => {
  const user = await sandbox.signUp({ balance: 5_000_000 });
  const sound = {
    productCode: 'TSEL5',
    billerCode: 'PLNBILL',
    categoryCode: 'electricity_token',
    category: 'data',
    pin: PIN,
    currentPin: PIN,
    newPin: PIN,
    destination: '081234567890',
    customerId: '530000000002',
    destinations: ['000000000002'],
    code: '123456',
    phone: '081234567890',
    name: 'Siti',
    amount: 50_000,
    method: 'qris',
    sellPrice: 1,
    ids: [ID],
    isUnpaid: true,
  };
  const odd = [
    '\0',
    '\ud800',
    "'; --",
    '%',
    '\\',
    '',
    ' ',
    'a'.repeat(300),
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '99999999999999_999999999999999',
    '99999999999999',
    -1,
    2 ** 53,
    1e300,
    0.5,
    null,
    true,
    [],
    {},
    ['\0'],
    ID,
    ...fc.sample(fc.string({ unit: 'grapheme' }), { seed: 1, numRuns: 3 }),
  ];
  const failures = [];
  const kept = (await operations()).filter(
    ({ path, method }) =>
      !/hooks|sign-out/.test(path) && `${method} ${path}` !== 'DELETE /me'
  );
  for (const { method, path, parameters = [], requestBody } of kept) {
    const schema = requestBody?.content['application/json'].schema;
    const inBody = Object.keys(schema?.properties ?? {}).map((name) => ({
      name,
      in: 'body',
    }));
    for (const field of [
      ...inBody,
      ...parameters.filter((parameter) => parameter.in !== 'header'),
    ]) {
      for (const value of odd) {
        const inUrl = encodeURIComponent(String(value).toWellFormed());
        const url =
          path.replace(/{\w+}/, field.in === 'path' ? inUrl : ID) +
          (field.in === 'query' ? `?${field.name}=${inUrl}` : '');
        const body = schema && {
          ...Object.fromEntries(
            (schema.required ?? []).map((name) => [name, sound[name]])
          ),
          ...(field.in === 'body' && { [field.name]: value }),
        };
        const { status } = await user.send(method, url, body, withKey());
        if (status >= 500) failures.push([method, path, field.name, value]);
      }
    }
  }
  expect(failures).toEqual([]);
});
