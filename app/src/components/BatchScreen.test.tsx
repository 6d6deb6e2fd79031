import { screen } from '@testing-library/react-native';
import {
  activate,
  openAs,
  restartApp,
  see,
  tap,
  withSandbox,
} from '../testing/appDriver';
import { setOnline } from '../testing/network';
import { phone } from '../testing/phone';

const sandbox = withSandbox();
const SERIALS = ['001234500003', '001234500001', '001234500002'];

async function openBatch() {
  const customer = await sandbox.signUp({ balance: 100_000 });
  const transactions = await activate(customer, SERIALS);
  await Promise.all(transactions.map(({ id }) => customer.settled(id)));
  await openAs(customer);
  await tap(/3 vouchers/);
  await see('3 of 3 activated');
}

async function reopenOffline() {
  await setOnline(false);
  await restartApp();
  await tap(/3 vouchers/);
}

test('a recent batch opens offline after a restart, in the order it was placed', async () => {
  await openBatch();
  await reopenOffline();
  await see('3 of 3 activated');
  const shown = screen.getAllByText(/^0012345\d+$/);
  expect(shown.map(({ children }) => children.join(''))).toEqual(SERIALS);
});

test('a batch that the phone holds only part of is unavailable, never counted short', async () => {
  await openBatch();
  const kept = JSON.parse(phone.storage.get('user:transactions'));
  phone.storage.set('user:transactions', JSON.stringify(kept.slice(0, 2)));
  await reopenOffline();
  await see('Unavailable offline');
  expect(screen.queryByText(/activated/)).toBeNull();

  await setOnline(true);
  await see('3 of 3 activated');
});

test("300 vouchers leave room offline for the day's other sales", async () => {
  const customer = await sandbox.signUp({ balance: 5_000_000 });
  const { destination, sn } = await customer.settled((await customer.buy()).id);
  await sandbox.setSupplier('hold');
  const serials = Array.from({ length: 300 }, (_, n) => `00777700${1000 + n}`);
  await activate(customer, serials.slice(0, 200));
  await activate(customer, serials.slice(200));
  await openAs(customer);
  for (const size of [200, 100]) {
    await tap(new RegExp(`${size} vouchers`));
    await see(`0 of ${size} activated`);
    await tap('Back');
  }

  await setOnline(false);
  await restartApp();
  await tap(new RegExp(destination));
  expect(await screen.findByLabelText(sn)).toBeOnTheScreen();
  await tap('Back');
  await tap(/200 vouchers/);
  await see('0 of 200 activated');
});
