import { sql } from 'kysely';
import { expect, it } from 'vitest';
import {
  CALLBACK_SECRET,
  HOOK_SECRET,
} from '../../../sandbox/src/demoSettings';
import { DEMO_STAFF } from '../../../sandbox/src/demoStaff';
import { postPayment } from '../../../sandbox/src/paymentListener';
import { httpClient, PIN } from '../../../sandbox/src/testing/client';
import { useSandbox } from '../../../sandbox/src/testing/useSandbox';
import { postSignIn, signInToOffice } from '../office/testing/staffClient';
import { createLog } from './log';

const PHONE = '081273645501';
const STRANGER = '081273645502';
const DESTINATION = '081398127734';
const CUSTOMER_ID = '530000000001';
const SN = 'SN7731900452';
const WRONG_PIN = '739105';
const NEW_PIN = '260874';
const WRONG_CODE = '918273';

const lines = [];
const sandbox = useSandbox({
  log: createLog('trace', { write: (line) => lines.push(JSON.parse(line)) }),
});

async function signUpWithMistakes() {
  const verify = (code) =>
    sandbox.send('POST', '/auth/verify', { phone: PHONE, code });
  const user = await sandbox.signUp({ phone: PHONE, balance: 900_000 });
  await sandbox.send('POST', '/auth/otp', { phone: PHONE });
  await verify(WRONG_CODE);
  await verify({ [WRONG_CODE]: PHONE });
  await httpClient(sandbox.url, `${user.token}x`).send('GET', '/me');
  await sandbox.world.sms.setOpen(false);
  await sandbox.send('POST', '/auth/otp', { phone: STRANGER });
  await sandbox.world.sms.setOpen(true);
  return user;
}

async function buyAndFail(user) {
  const order = (fields = {}) =>
    user.order({ destination: DESTINATION, ...fields });
  await sandbox.setSupplier('hold');
  await order({ pin: WRONG_PIN });
  await sandbox.sendResult((await order()).body.id, 'success', { sn: SN });
  await order();
  await order({ destination: `${DESTINATION}x` });
  await user.call('GET', `/transactions?q=${DESTINATION}`);
  await user.call('POST', '/inquiries', {
    billerCode: 'PLNBILL',
    customerId: CUSTOMER_ID,
  });
  await sandbox.setSupplier('down');
  await order({ productCode: 'PLN20', destination: CUSTOMER_ID });
  await sandbox.setSupplier('auto');
}

async function misuseHooksAndAddresses(user) {
  const payment = { id: 'x', method: 'qris', amount: PHONE, payer: PHONE };
  await postPayment(sandbox.url, HOOK_SECRET, payment);
  await postPayment(sandbox.url, `whsec_${btoa('wrong')}`, payment);
  for (const path of [
    `/hooks/supplier/${CALLBACK_SECRET}?refid=x&message=${DESTINATION}`,
    `/hooks/supplier/${CALLBACK_SECRET}x?refid=1`,
    `/hooks/supplier/${CALLBACK_SECRET}/`,
    `/hooks/supplier/${CALLBACK_SECRET}%zz`,
    `/missing/${PHONE}?token=${user.token}`,
  ]) {
    await sandbox.send('GET', path);
  }
  await fetch(`${sandbox.url}/auth/verify`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"phone": "${PHONE}", "code": ${WRONG_CODE}x`,
  });
}

/** PostgreSQL's errors quote the rows that they are about. */
async function breakTheDatabase(user, office) {
  const run = (text) => sql.raw(text).execute(sandbox.context.db);
  const tables = ['sales', 'users', 'audit_log'];
  const path = `/users/${(await user.me()).id}`;
  for (const table of tables) {
    await run(
      `alter table ${table} add constraint broken check (false) not valid`
    );
  }
  await user.order({ productCode: 'PLN20', destination: CUSTOMER_ID });
  await user.send('POST', '/me/pin', { currentPin: PIN, newPin: NEW_PIN });
  await office.act(path, 'balance adjusted', {
    direction: 'add',
    amount: '1',
    explanation: PHONE,
    reason: PHONE,
  });
  for (const table of tables)
    await run(`alter table ${table} drop constraint broken`);
}

it('logs the main flows and their failures with no PIN, code, token, secret or number', async () => {
  const user = await signUpWithMistakes();
  const code = await sandbox.codeFor(PHONE);
  await buyAndFail(user);
  await misuseHooksAndAddresses(user);
  await postSignIn(sandbox.url, { username: PHONE, password: WRONG_PIN });
  const office = await signInToOffice(sandbox.url);
  await office.open(`/users?q=${PHONE}`);
  await breakTheDatabase(user, office);
  await user.call('POST', '/me/pin', { currentPin: PIN, newPin: NEW_PIN });
  await user.call('DELETE', '/me', {
    pin: NEW_PIN,
    acknowledgedBalance: await user.balance(),
  });

  const statuses = new Set(lines.map(({ status }) => status));
  expect([...statuses]).toEqual(
    expect.arrayContaining([200, 400, 401, 403, 404, 409, 422, 429, 503])
  );
  const faults = lines
    .filter(({ err }) => err)
    .map(({ route, msg }) => route ?? msg);
  expect(faults).toEqual(
    expect.arrayContaining([
      '/auth/otp',
      '/orders',
      '/me/pin',
      'back office request failed',
    ])
  );

  // Six digits can turn up by chance in a time, a process id or a user's id.
  const logged = JSON.stringify(lines, (name, value) =>
    ['time', 'pid', 'hostname', 'userId'].includes(name) ? undefined : value
  );
  const secrets = [
    ...[PHONE, STRANGER, DESTINATION].map((number) => number.slice(1)),
    ...[CUSTOMER_ID, SN, PIN, WRONG_PIN, NEW_PIN, code, WRONG_CODE],
    ...[user.token, office.cookie.split('=')[1], DEMO_STAFF.password],
    ...[CALLBACK_SECRET, HOOK_SECRET.slice(6), 'password=', 'sign='],
  ];
  expect(secrets.filter((secret) => logged.includes(secret))).toEqual([]);
});
