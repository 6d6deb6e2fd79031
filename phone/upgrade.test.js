import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { useSandbox } from '../sandbox/src/testing/useSandbox';
import { androidPhone, NO_SIGNAL } from './testing/androidPhone';

// What release 0.1.0 left on a phone. Its own Android bundle ran in these stand-ins,
// against its own sandbox, and made each sale below through its screens. Then the
// reply to an order for 081200000006 was lost, and the language set to Indonesian.
const DUMP = readFileSync('phone/testing/release-0.1.0.json', 'utf8');

const sandbox = useSandbox();
const stored = (key) => JSON.parse(JSON.parse(DUMP).storage[key]);

function upgradedPhone(dump, settings) {
  const { storage, keychain } = JSON.parse(dump);
  const phone = androidPhone(sandbox, {
    storage: new Map(Object.entries(storage)),
    keychain: new Map(Object.entries(keychain)),
    ...settings,
  });
  phone.launch();
  return phone;
}

test('offline, all that release 0.1.0 stored opens', async () => {
  const phone = upgradedPhone(DUMP, { network: NO_SIGNAL });
  const visit = async (button, ...texts) => {
    await phone.tap(button);
    for (const text of texts) await phone.see(text);
    await phone.tap('Back');
  };
  await phone.tap('Profil');
  await phone.tap('English');
  // A second start reads whatever the first one rewrote.
  await phone.see('Profile');
  phone.launch();
  await phone.see('Hello, Siti Contoh');
  await phone.see('Rp836,700');
  await phone.see(/^Checking your order/);
  await visit('Statement', 'PLN Pascabayar', '+Rp1,000,000');
  await visit('Deposits', 'Rp50,085');

  await phone.tap('History');
  await visit(/081200000005.*Pending/, 'Pending', 'Reference');
  await visit(/081200099903/, /flagged for a manual check/);
  await visit(/081200099901/, /Rp25,000 is back in your balance/);
  await visit(/530000000012.*Success/, 'SITI CONTOH', 'Receipt');
  await phone.tap(/Rp27,000.*3 vouchers.*Success/);
  await phone.see('3 of 3 activated');
  await visit(/001234500002/, 'Success', 'See the whole batch');
  await phone.goHome();
  await phone.tap('History');
  await phone.tap(/14012345678.*Success/);
  await phone.tap('Receipt');
  const toggle = await phone.find('button', 'SN large');
  expect(toggle.props.accessibilityState.checked).toBe(true);
  expect(phone.texts().join(' ')).toContain('4797 7682 0588 1879 3459');
  await phone.see('Rp23,000');
});

test('online, its order in doubt and its pending sales are followed to their end', async () => {
  await sandbox.setSupplier('hold');
  const customer = await sandbox.signUp({ balance: 100_000 });
  const [{ key }] = stored('user:attempts');
  const inDoubt = await customer.order({ destination: '081200000006' }, key);
  await sandbox.sendResult(inDoubt.body.id, 'success');

  // This server knows the same user and the same open sales by other ids.
  let dump = DUMP.replace(
    JSON.parse(DUMP).keychain['topup.session'],
    customer.token
  );
  const open = stored('user:transactions').filter(
    ({ status }) => status === 'pending'
  );
  const placed = [];
  for (const { id, destination } of open) {
    placed.push(await customer.buy({ destination }));
    dump = dump.replaceAll(id, placed.at(-1).id);
  }

  const phone = upgradedPhone(dump);
  await phone.see('Rp25.000');
  await phone.seeNo(/^Memeriksa pesanan/);
  await phone.find('button', /081200000006.*Berhasil/);
  await sandbox.sendResult(placed[0].id, 'success');
  await sandbox.sendResult(placed[1].id, 'failed');
  await phone.find('button', /081200000005.*Berhasil/);
  await phone.find('button', /081200099903.*dikembalikan/i);
  await phone.see('Rp50.000');
  expect(phone.count('POST /orders/resolve')).toBeGreaterThan(0);
  expect(phone.count('POST /orders')).toBe(0);
});
