import { screen, waitFor } from '@testing-library/react-native';
import {
  NUMBER,
  chooseData,
  openAs,
  see,
  setInForeground,
  tap,
  type,
  withSandbox,
} from '../testing/appDriver';
import { cut, hang, intercept, traffic } from '../testing/network';

const sandbox = withSandbox();

/** Moves the phone's clock on, so that no test waits for a recheck to fall due. */
function letPass(seconds) {
  const { now } = Date;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + seconds * 1000);
}

async function openWithPendingSale() {
  await sandbox.setSupplier('hold');
  const customer = await sandbox.signUp({ balance: 100_000 });
  const sale = await customer.buy();
  await openAs(customer);
  return sale;
}

async function filterHistory(status) {
  await tap('History');
  await tap('Status');
  await tap(status, 'radio');
}

afterEach(() => jest.restoreAllMocks());

test('a deposit that lands while a product list is open at Rp0 can be spent at once', async () => {
  const customer = await sandbox.signUp();
  await openAs(customer);
  await tap('Data');
  await type('Phone number', NUMBER);
  await customer.fund(50_000);
  await tap(/Internet 4 GB/);

  expect(await see(/^Enter your PIN/)).toBeOnTheScreen();
});

test('a shortfall goes when the waiting deposit is paid', async () => {
  const customer = await sandbox.signUp({ balance: 10_000 });
  const deposit = await customer.deposit(50_000);
  await openAs(customer);
  await chooseData();
  await tap('Top Up Balance');
  await see('You need Rp15,000 more for this purchase.');

  await sandbox.pay(deposit);
  letPass(5);
  await see('Your balance now covers this purchase.');
  await tap('Back to the purchase');
  await see(/^Enter your PIN/);
});

test('an open statement gains the refund', async () => {
  const { id } = await openWithPendingSale();
  await tap('Statement');
  await see(/Rp75,000/);
  await sandbox.sendResult(id, 'failed');

  expect(await see(/^\+\s?Rp25,000/)).toBeOnTheScreen();
});

test('the Pending filter drops a sale that settles, without waiting for the list', async () => {
  const { id, destination } = await openWithPendingSale();
  await filterHistory('Pending');
  const list = 'GET /transactions?status=pending&batches=grouped';
  await waitFor(() => expect(traffic).toContain(`${list} 200`));
  await see(destination);
  hang(list);

  await sandbox.sendResult(id, 'success');
  await waitFor(() => expect(screen.queryByText(destination)).toBeNull());
});

test('the Success filter gains a sale that settles', async () => {
  const { id, destination } = await openWithPendingSale();
  await filterHistory('Success');
  await see('Clear filters');

  await sandbox.sendResult(id, 'success');
  expect(await see(destination)).toBeOnTheScreen();
});

test('an open product list follows the catalogue', async () => {
  const customer = await sandbox.signUp();
  const path = '/catalogue?category=data';
  await openAs(customer);
  await tap('Data');
  await type('Phone number', NUMBER);
  await see('Rp25,000');

  const { body, headers } = await customer.send('GET', path);
  body.products.find(({ code }) => code === 'TSELDATA25').basePrice = 25_750;
  intercept(`GET ${path}`, async () => Response.json(body, { headers }));
  letPass(60);
  expect(await see('Rp25,750')).toBeOnTheScreen();
});

test('a list that failed to load tries again, though the phone never said that it was offline', async () => {
  await openAs(await sandbox.signUp({ balance: 70_000 }));
  const mend = intercept('GET /ledger', cut);
  await tap('Statement');
  await see('Could not load this');

  mend();
  letPass(5);
  expect(await see(/^\+\s?Rp70,000/)).toBeOnTheScreen();
});

test('coming back to the app refreshes the balance, whichever screen is open', async () => {
  const customer = await sandbox.signUp();
  await openAs(customer);
  await chooseData();
  await see('You need Rp25,000 more for this purchase.');

  await setInForeground(false);
  await customer.fund(10_000);
  await setInForeground(true);
  await see('You need Rp15,000 more for this purchase.');
});
