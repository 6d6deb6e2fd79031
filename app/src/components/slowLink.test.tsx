import { screen } from '@testing-library/react-native';
import {
  enterPin,
  openAs,
  see,
  tap,
  type,
  withSandbox,
} from '../testing/appDriver';
import { hang } from '../testing/network';

const sandbox = withSandbox();

async function visitEmpty(list, message) {
  await tap(list);
  await see(message);
  await tap('Back');
}

test('a sale shows on Home and in History before the server lists it', async () => {
  await sandbox.setSupplier('hold');
  await openAs(await sandbox.signUp({ balance: 100_000 }));
  await visitEmpty('History', /will be listed here/);
  hang('GET /overview', 'GET /transactions?batches=grouped');

  await tap('Data');
  await type('Phone number', '081234567890');
  await tap(/Telkomsel Internet 1 GB/);
  await enterPin();
  for (const next of ['Back to Home', 'History']) {
    await tap(next);
    expect(
      await screen.findByRole('button', { name: /081234567890/ })
    ).toBeOnTheScreen();
    expect(screen.queryByText('No transactions yet')).toBeNull();
  }
});

test('a deposit shows on Home and in Deposits before the server lists it', async () => {
  await openAs(await sandbox.signUp());
  await visitEmpty('Deposits', 'No deposits yet');
  hang('GET /overview', 'GET /deposits');

  await tap('Top Up Balance');
  await type('Amount', '70000');
  await tap(/QRIS/, 'radio');
  await tap('Continue');
  await see('Deposit detail');
  for (const next of ['Back', 'Deposits']) {
    await tap(next);
    expect(
      await screen.findByRole('button', { name: /Rp70,000/ })
    ).toBeOnTheScreen();
  }
});

test('a list that was empty is not called empty until the server says so again', async () => {
  const customer = await sandbox.signUp();
  await openAs(customer);
  await visitEmpty('Statement', 'Your balance has not moved yet');
  await customer.fund(50_000);
  hang('GET /ledger');

  await tap('Statement');
  await screen.findByLabelText('Loading');
  expect(screen.queryByText('Your balance has not moved yet')).toBeNull();
});
