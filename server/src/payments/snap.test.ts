import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { startSnapStandIn } from '../../../sandbox/src/bank/snapStandIn';
import {
  bcaStatement,
  briStatement,
} from '../../../sandbox/src/bank/transfers';
import { STATIC_QRIS } from '../../../sandbox/src/demoSettings';
import { withKey } from '../../../sandbox/src/testing/client';
import { hmacOf } from '../banks/snap/signatures';
import { DAY, HOUR, useCounter } from './testing/useCounter';

test('a signature covers the body as it was sent, without the space outside its strings', () => {
  const call = {
    path: '/openapi/v1.0/transfer-va/inquiry',
    body: '{ "partnerServiceId":\n "   70417" }',
    timestamp: '2027-01-05T10:15:09+07:00',
  };
  expect(
    hmacOf(call, 'token-contoh', 'rahasia-contoh').toString('base64')
  ).toBe(
    'JPYbrd/1tEvnya1W6JLRrKVJfFrawMZi5wie9OqoONQLGTDMPayFAsDUZ6YnyCD0AenfnC73+xtul7EriZ42RQ=='
  );
});

describe.each([
  ['bca', '0001234561', bcaStatement],
  ['bri', '0001234564', briStatement],
])('%s', async (flavour, account, exported) => {
  const method = `bank_${flavour}`;
  const bank = await startSnapStandIn(
    flavour,
    () => sandbox.context?.now() ?? new Date()
  );
  const transfers = [];
  bank.vault.accounts.set(account, transfers);
  const { sandbox, office, outcomesOf, read, load } = useCounter({
    adjust: (settings) => ({
      ...settings,
      deposits: {
        ...settings.deposits,
        listenedMethods: [],
        notices: undefined,
        qris: { uniqueAmounts: false },
        snap: [bank.settings],
      },
    }),
  });
  const setDay = (day) => {
    bank.day = day;
    bank.settings.timeoutMs = day === 'hang' ? 300 : undefined;
  };
  let user;
  beforeEach(async () => {
    setDay('fine');
    // A call that the jump to this morning caught has failed, and is made again.
    await sandbox.advance(16 * 60);
    user = await sandbox.signUp();
  });
  afterAll(bank.stop);
  const alerts = async () => (await (await office()).open('/alerts')).text;

  async function transfer(requested) {
    const deposit = await user.deposit(requested, method);
    const paid = {
      amount: deposit.payAmount,
      paidAt: await sandbox.now(),
      id: String(transfers.length + 1),
    };
    transfers.push(paid);
    return { deposit, paid, amount: paid.amount };
  }

  test('polling credits a transfer once, through new tokens, a statement and its twin', async () => {
    const { deposit, paid, amount } = await transfer(71_000);
    expect(deposit.isAutomatic).toBe(true);
    await sandbox.advance(61);
    expect(await user.balance()).toBe(amount);

    const { tokensIssued } = bank;
    await sandbox.advance(16 * 60);
    expect(bank.tokensIssued).toBe(tokensIssued + 1);
    await load(exported(account, [paid]));
    expect(await outcomesOf(amount)).toEqual(['credited']);
    transfers.push({ ...paid, id: 'twin' });
    await sandbox.advance(16 * 60);
    expect(await outcomesOf(amount)).toEqual(['credited', 'already_paid']);
  });

  test('a token that the bank ends early is renewed within the call', async () => {
    bank.endTokens();
    expect((await user.deposit(72_000, 'qris')).qrString).toContain(
      '540572000'
    );
  });

  test.each([
    ['hang', 'No answer in time'],
    ['busy', '4291400 Too Many Requests'],
    ['timeout', '5041400 Timeout'],
    ['error_page', '502'],
  ])(
    'on a bad day (%s) users and staff are told, and polling catches up',
    async (day, fault) => {
      setDay(day);
      const { deposit, amount } = await transfer(73_000);
      await sandbox.advance(16 * 60);
      expect((await read(user, deposit)).isAutomatic).toBe(false);
      expect(await alerts()).toContain(`snap ${method}`);
      expect((await (await office()).open('/payments/sources')).text).toContain(
        fault
      );

      await sandbox.advance(3 * DAY);
      setDay('fine');
      await sandbox.advance(16 * 60);
      expect(await user.balance()).toBe(amount);
      expect(await alerts()).not.toContain(`snap ${method}`);
    }
  );

  test('staff are told of a day that the bank cuts short', async () => {
    await transfer(74_000);
    await transfer(75_000);
    bank.vault.rowsMax = 1;
    await sandbox.advance(61);
    bank.vault.rowsMax = 9000;
    expect(await alerts()).toContain('only part of a day’s statement');
  });

  test('a QRIS notification credits once, however often it and the query tell', async () => {
    const deposit = await user.deposit(76_000, 'qris');
    expect(deposit).toMatchObject({
      isAutomatic: true,
      payeeName: 'TOKO CONTOH',
    });
    const code = bank.payCode(deposit.qrString);
    const answers = await Promise.all(
      [1, 2, 3].map(() => bank.notify(sandbox.url, code))
    );
    expect([...answers, await user.balance()]).toEqual([
      '2005200',
      '2005200',
      '2005200',
      76_000,
    ]);
    await sandbox.advance(HOUR);
    await sandbox.pay(deposit, { paidAt: code.paidAt });
    expect(await outcomesOf(76_000)).toEqual(['credited']);

    code.isRefunded = true;
    await bank.notify(sandbox.url, code);
    expect(await alerts()).toMatch(
      new RegExp(`refunded a QRIS payment.*${deposit.reference}`)
    );
  });

  test('a lost notification is made up for by the query, even after expiry', async () => {
    const [paid, unpaid] = [
      await user.deposit(77_000, 'qris'),
      await user.deposit(77_000, 'qris'),
    ];
    await sandbox.advance(60);
    expect(await user.balance()).toBe(0);
    setDay('timeout');
    bank.payCode(paid.qrString);
    await sandbox.advance(2 * HOUR);
    setDay('fine');
    await sandbox.advance(11 * 60);
    expect([
      (await read(user, paid)).status,
      (await read(user, unpaid)).status,
    ]).toEqual(['paid', 'expired']);
    const asked = await sandbox.context.db
      .selectFrom('qrisCodes')
      .select('queryAt')
      .where('depositId', 'in', [paid.id, unpaid.id])
      .execute();
    expect(asked).toEqual([{ queryAt: null }, { queryAt: null }]);
  });

  test('a notification that was changed on its way credits nothing', async () => {
    await user.deposit(78_000, 'qris');
    const asPaid = (body) =>
      body.replace('"03"', '"00", "paidTime": "2027-01-05T10:15:09Z"');
    const answer = await bank.notify(
      sandbox.url,
      bank.vault.codes.at(-1),
      asPaid
    );
    expect(answer).toBe(flavour === 'bca' ? '4015200' : '2005200');
    expect(await outcomesOf(78_000)).toEqual([]);
  });

  test('a call with a stale time, a made-up token or no signature is refused in SNAP’s words', async () => {
    const codeOf = async (path, at, headers = {}) =>
      (
        await sandbox.send(
          'POST',
          path,
          {},
          { 'x-timestamp': new Date(at).toISOString(), ...headers }
        )
      ).body.responseCode;
    const now = await sandbox.now();
    const client = { 'x-client-key': bank.settings.inbound.clientId };
    expect([
      await codeOf('/v1.0/access-token/b2b', now, client),
      await codeOf('/v1.0/qr/qr-mpm-notify', now),
      await codeOf('/v1.0/qr/qr-mpm-notify', now - 6 * 60_000),
      await codeOf('/v1.0/qr/qr-mpm-notify', now, {
        authorization: `Bearer ${2 * now}.made-up`,
      }),
    ]).toEqual(['4017300', '4015200', '4015200', '4015201']);
  });

  test('with no answer from the bank, a deposit is refused and can be tried again, or shows the static code', async () => {
    const create = () =>
      user.send(
        'POST',
        '/deposits',
        { amount: 79_000, method: 'qris' },
        withKey('same')
      );
    setDay('hang');
    expect((await create()).code).toBe('method_unavailable');
    expect((await user.call('GET', '/deposits')).items).toEqual([]);

    sandbox.context.settings.deposits.qris.staticCode = STATIC_QRIS;
    const fallback = await user.deposit(80_000, 'qris');
    delete sandbox.context.settings.deposits.qris.staticCode;
    expect(fallback).toMatchObject({
      isAutomatic: false,
      qrString: expect.stringContaining(fallback.reference),
    });

    setDay('fine');
    const { body } = await create();
    expect([body.qrString, (await create()).body.qrString]).toEqual(
      Array(2).fill(bank.vault.codes.at(-1).qrContent)
    );
  });
});
