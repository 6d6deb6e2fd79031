import { describe, expect, onTestFinished, test } from 'vitest';
import { startSnapStandIn } from '../../../../sandbox/src/bank/snapStandIn';
import {
  STATIC_QRIS,
  SUPPLIER_CREDENTIALS,
} from '../../../../sandbox/src/demoSettings';
import { serveLocally } from '../../../../sandbox/src/serveLocally';
import { startSeparateSupplier } from '../../../../system/testing/separateSupplier';
import { startReceiver } from '../../alarms/testing/startReceiver';
import { readLiveSettings } from '../liveSettings';
import { soundVariables } from '../testing/soundVariables';
import { examine } from './examine';

/** The verdict and words of the check with this name. */
async function said(name, variables, adjust = (_settings) => _settings) {
  const live = readLiveSettings({
    ...soundVariables(),
    PORT: '0',
    ...variables,
  });
  adjust(live.settings);
  const result = (await examine(live)).find((it) => it.name === name);
  return `${result.verdict}: ${result.text}`;
}

test('what is not there fails, each by name', async () => {
  const results = await examine(readLiveSettings(soundVariables()));
  expect(
    results.filter((it) => it.verdict === 'failed').map(({ name }) => name)
  ).toEqual(['Database', 'Supplier main', 'SMS gateway']);
});

test.each(['h2h', 'irs', 'json'])(
  'a supplier is tried in %s, and sells nothing',
  async (dialect) => {
    const credentials = SUPPLIER_CREDENTIALS;
    const supplier = await startSeparateSupplier({
      dialect,
      credentials,
      callbackUrl: () => '',
    });
    onTestFinished(supplier.stop);
    const tried = (changes) =>
      said('Supplier main', {
        SUPPLIER_DIALECT: dialect,
        SUPPLIER_URL: supplier.url,
        SUPPLIER_MEMBER_ID: credentials.memberId,
        SUPPLIER_USERNAME: credentials.username,
        SUPPLIER_PASSWORD: credentials.password,
        ...changes,
      });
    expect(await tried({})).toMatch(/^ok/);
    expect(await tried({ SUPPLIER_PASSWORD: 'wrong' })).toMatch(
      /^failed: .*refused the login/
    );
    expect(await tried({ SUPPLIER_ORDER_PATH: '/wrong' })).toMatch(
      /^failed: .*ORDER_PATH/
    );
    expect(await supplier.purchases()).toEqual([]);
  }
);

describe.each(['bca', 'bri'])('SNAP at %s', (flavour) => {
  test('is asked for a statement and about QRIS, under its signatures', async () => {
    const bank = await startSnapStandIn(flavour, () => new Date());
    onTestFinished(bank.stop);
    bank.vault.accounts.set('0001234567', []);
    const tried = (changes, accountNumber = '0001234567') =>
      said(`SNAP at ${flavour.toUpperCase()}`, {}, ({ deposits }) => {
        deposits.banks[bank.settings.bank] = [{ accountNumber }];
        deposits.snap = [{ ...bank.settings, ...changes }];
      });
    expect(await tried({})).toMatch(/^ok: .*statement.*QRIS/);
    expect(await tried({}, '0009999999')).toMatch(/^failed/);
    expect(
      await tried({ clientSecret: 'wrong', statements: undefined })
    ).toMatch(/^failed: 401/);
  });
});

test('the webhook must take a signed test', async () => {
  const hook = await startReceiver();
  onTestFinished(() => hook.setOpen(false));
  const tried = (ALERT_WEBHOOK_SECRET) =>
    said('Alerts by webhook', {
      ALERT_WEBHOOK_URL: hook.url,
      ALERT_WEBHOOK_SECRET,
    });
  expect(await tried(hook.secret)).toMatch(/^ok/);
  expect(await tried(soundVariables().PAYMENT_HOOK_SECRET)).toBe(
    'failed: ALERT_WEBHOOK_URL answered HTTP 401.'
  );
  expect(hook.received).toMatchObject([{ type: 'alert.test' }]);
});

test('an SMS that Kannel can only queue is a failure', async () => {
  const gateway = await serveLocally(() => ({
    status: 202,
    text: '3: Queued for later delivery',
  }));
  onTestFinished(() => gateway.setOpen(false));
  expect(
    await said('Alerts to +6281200000001', {
      SMS_URL: gateway.url,
      ALERT_PHONES: '081200000001',
    })
  ).toMatch(/^failed: Kannel has no link/);
});

test('QRIS names its merchant, and a mistyped app fails', async () => {
  expect(await said('QRIS', { QRIS_STATIC_CODE: STATIC_QRIS })).toMatch(
    /^ok: .*TOKO CONTOH/
  );
  expect(
    await said('Notifications', {
      NOTICE_HOOK_SECRET: soundVariables().APP_SECRET,
      NOTICE_APPS: 'com.bca,id.co.bri.brimoo',
    })
  ).toMatch(/^failed: .*: id\.co\.bri\.brimoo\.$/);
});
