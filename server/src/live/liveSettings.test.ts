import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { HOOK_SECRET, STATIC_QRIS } from '../../../sandbox/src/demoSettings';
import { readLiveSettings } from './liveSettings';
import { soundVariables } from './testing/soundVariables';

function problems(variables) {
  try {
    readLiveSettings(variables);
    return [];
  } catch (error) {
    return error.message.split('\n  - ').slice(1);
  }
}

it('names every missing setting at once', () => {
  expect(
    problems({ APP_SECRET: ' ' }).map((line) => line.split(' is missing')[0])
  ).toEqual([
    'DATABASE_URL',
    'TLS',
    'APP_SECRET',
    'SELLER_NAME',
    'SUPPORT_CONTACT',
    'SUPPLIER_URL',
    'SUPPLIER_MEMBER_ID',
    'SUPPLIER_PIN',
    'SUPPLIER_PASSWORD',
    'SUPPLIER_CALLBACK_SECRET',
    'SUPPLIER_CALLBACK_ADDRESSES',
    'SMS_URL',
    'SMS_USERNAME',
    'SMS_PASSWORD',
    'PAYMENT_HOOK_SECRET',
    'A deposit method',
  ]);
});

it('stays on loopback behind a proxy, with limits on and no metrics', () => {
  const { settings, metricsToken } = readLiveSettings(soundVariables());
  expect(settings).toMatchObject({
    mode: 'live',
    host: '127.0.0.1',
    sms: { dailyBudget: 2000, hourlyPerAddress: 60 },
    deposits: { banks: { bank_bca: [{ accountNumber: '0001234567' }] } },
  });
  expect(metricsToken).toBeUndefined();
});

it.each([
  ['DATABASE_URL', 'postgres://topup@db.example/topup?sslmode=verify-full'],
  ['DATABASE_URL', 'postgresql://topup@/topup?host=/run/postgresql'],
  ['DATABASE_URL', 'postgres:///topup'],
  ['SUPPLIER_URL', 'https://h2h.supplier.example/api'],
  ['SMS_URL', 'http://[::1]:13013/cgi-bin/sendsms'],
  ['SUPPLIER_CALLBACK_ADDRESSES', '203.0.113.0/24, 2001:db8::1'],
  ['SUPPLIER_LOW_BALANCE', '2.500.000'],
  ['QRIS_STATIC_CODE', `${STATIC_QRIS}\r`],
  ['WORKERS', 'OFF'],
  ['ALERT_PHONES', '0812-3456-7890, +62 813 1111 2222,'],
])('accepts %s=%s', (name, value) => {
  expect(problems({ ...soundVariables(), [name]: value })).toEqual([]);
});

it.each([
  ['DATABASE_URL', './.data', 'postgres://'],
  ['DATABASE_URL', 'postgres://topup:hunter2@db.example/topup', 'sslmode'],
  ['SUPPLIER_URL', 'http://h2h.supplier.example', 'https://'],
  ['SUPPLIER_URL', 'http://127.0.0.1.supplier.example', 'https://'],
  ['SMS_URL', 'http://localhost@sms.example/send', 'https://'],
  ['APP_SECRET', 'sandbox-secret', '32 random'],
  ['APP_SECRET', 'a'.repeat(64), '32 random'],
  ['METRICS_TOKEN', 'letmein', '32 random'],
  ['ALERT_PHONES', '081234567890, 021 555 0100', 'mobile numbers'],
  ['PAYMENT_HOOK_SECRET', HOOK_SECRET, 'random bytes'],
  ['PAYMENT_HOOK_SECRET', randomBytes(32).toString('hex'), 'whsec_'],
  [
    'SUPPLIER_CALLBACK_SECRET',
    `${randomBytes(32).toString('hex')}/x`,
    'letters',
  ],
  ['TRUSTED_PROXIES', '0.0.0.0/0', 'CIDR'],
  ['SUPPLIER_CALLBACK_ADDRESSES', 'supplier.example', 'CIDR'],
  ['QRIS_STATIC_CODE', STATIC_QRIS.replace('TOKO', 'TOKA'), 'CRC'],
  ['BANK_BCA_ACCOUNT', '1.23E+09', 'digits'],
  ['WORKERS', 'false', 'on, off'],
])('refuses %s (%#) without quoting it', (name, value, cause) => {
  const found = problems({ ...soundVariables(), [name]: value });
  expect(found).toEqual([expect.stringMatching(`^${name}.*${cause}`)]);
  expect(found[0]).not.toContain(value);
});

it('refuses half of a pair, and a certificate that is none', () => {
  const variables = {
    ...soundVariables(),
    BANK_BRI_ACCOUNT: '0001234568',
    TLS_CERT_FILE: 'absent.pem',
  };
  expect(problems(variables)).toEqual([
    'TLS_CERT_FILE names a file that cannot be read (ENOENT)',
    'TLS_KEY_FILE is missing',
    'BANK_BRI_HOLDER is missing',
  ]);
  const notPem = {
    TLS_CERT_FILE: 'package.json',
    TLS_KEY_FILE: 'package.json',
  };
  expect(problems({ ...soundVariables(), ...notPem })).toEqual([
    expect.stringContaining('must be a PEM certificate'),
  ]);
});

it('reads further suppliers, each with the credentials of its dialect', () => {
  const second = {
    SUPPLIER_2_DIALECT: 'json',
    SUPPLIER_2_URL: 'https://json.supplier.example/v1',
    SUPPLIER_2_MEMBER_ID: 'tokocontoh',
    SUPPLIER_2_PASSWORD: 'kunci-uji',
    SUPPLIER_2_CALLBACK_SECRET: soundVariables().APP_SECRET,
    SUPPLIER_2_CALLBACK_ADDRESSES: '203.0.113.8',
  };
  const read = (changes) =>
    readLiveSettings({ ...soundVariables(), ...second, ...changes }).settings
      .suppliers;
  expect(read().map(({ name, dialect }) => [name, dialect])).toEqual([
    ['main', 'h2h'],
    ['supplier-2', 'json'],
  ]);
  expect(() => read({ SUPPLIER_2_DIALECT: 'irs' })).toThrow(
    /SUPPLIER_2_USERNAME is missing.*SUPPLIER_2_PIN is missing/s
  );
  expect(() => read({ SUPPLIER_2_NAME: 'main' })).toThrow(
    'SUPPLIER_2_NAME must differ'
  );
  expect(() =>
    read({ SUPPLIER_CALLBACK_SECRET: second.SUPPLIER_2_CALLBACK_SECRET })
  ).toThrow('SUPPLIER_2_CALLBACK_SECRET must differ');
});

it('reads no setting that the go-live page leaves out', () => {
  const read = new Set();
  const spy = new Proxy(soundVariables(), {
    get: (variables, name) => (read.add(name), variables[name]),
  });
  readLiveSettings(spy);
  const page = readFileSync('docs/go-live.md', 'utf8');
  const names = [...read].map((name) =>
    name
      .replace(/(?<=SUPPLIER_)\d_/, '')
      .replace(/(?<=BANK_[A-Z]+_)(\d_)?(ACCOUNT|HOLDER)/, '')
      .replace(/(?<=^SNAP_).*/, '')
  );
  expect(names.length).toBeGreaterThan(30);
  expect(names.filter((name) => !page.includes(`\`${name}`))).toEqual([]);
});

it('names what is wrong with the sources of payments', () => {
  const variables = {
    ...soundVariables(),
    BANK_BCA_2_ACCOUNT: '1234567',
    NOTICE_APPS: 'BRImo',
    SNAP_BRI_URL: 'http://bank.example',
    SNAP_BRI_PRIVATE_KEY_FILE: 'package.json',
    SNAP_BRI_STATEMENT_PARTNER_ID: 'CORP',
  };
  for (const problem of [
    'BANK_BCA_2_ACCOUNT repeats another account',
    'NOTICE_HOOK_SECRET is missing',
    'NOTICE_APPS must list package names',
    'SNAP_BRI_URL must be an https://',
    'SNAP_BRI_PRIVATE_KEY_FILE must name an RSA private key',
    'SNAP_BRI_STATEMENT_CHANNEL_ID is missing',
    'needs BANK_BRI_ACCOUNT',
  ]) {
    expect(() => readLiveSettings(variables)).toThrow(problem);
  }
});
