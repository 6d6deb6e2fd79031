import { screen, waitFor } from '@testing-library/react-native';
import {
  NUMBER,
  activate,
  chooseData,
  enterPin,
  noPinPad,
  noStrip,
  openAs,
  restartApp,
  see,
  seeBalance,
  seeStrip,
  setInForeground,
  tap,
  withSandbox,
} from '../testing/appDriver';
import { cut, intercept, setOnline } from '../testing/network';
import { phone } from '../testing/phone';

const sandbox = withSandbox();
const ORDER = `Telkomsel Internet 4 GB, ${NUMBER}`;
const CHECKING = 'Checking your order';
const PLACED = 'Your order was placed';
const NOT_CHARGED = 'Service busy, your balance was not charged';
const REFUNDED = 'Order failed and was refunded';
const FLAGGED = 'Order is taking longer than usual';

async function openShop(supplier = 'hold') {
  await sandbox.setSupplier(supplier);
  const customer = await sandbox.signUp({ balance: 200_000 });
  await openAs(customer);
  return customer;
}

const newestSale = async (customer) =>
  (await customer.call('GET', '/transactions')).items[0];

/** Stops on "Checking your order", and gives the function that mends the link. */
async function buyOnBadLink(fate) {
  const mends = [
    intercept('POST /orders', fate),
    intercept('POST /orders/resolve', cut),
  ];
  await chooseData();
  await enterPin();
  await see(CHECKING);
  return () => mends.forEach((mend) => mend());
}
const loseReply = () => buyOnBadLink((send) => send().then(cut));

async function sellAndGoHome(customer) {
  await chooseData();
  await enterPin();
  await tap('Back to Home');
  return newestSale(customer);
}

test('a sale whose reply was lost is shown before the same can be bought again', async () => {
  const customer = await openShop('auto');
  const mend = await loseReply();
  await tap('Back');
  await tap(/Internet 4 GB/);
  await see('Confirm');
  noPinPad();
  await see(CHECKING);

  await tap('Back');
  await customer.settled((await newestSale(customer)).id);
  await sandbox.advance(121);
  mend();
  await seeStrip(PLACED, ORDER);
  await tap(/Internet 4 GB/);
  await see('You have already bought this');
  noPinPad();

  await tap('See the order');
  await see('Success');
  expect(await customer.balance()).toBe(175_000);
  await tap('Back');
  await see(/^Enter your PIN/);
});

test('"not charged" goes once the same is bought again', async () => {
  await openShop('auto');
  const mend = await buyOnBadLink(cut);
  await tap('Back to Home');
  mend();
  await see(NOT_CHARGED);

  await chooseData();
  await enterPin();
  await see('Success');
  await tap('Back');
  await seeBalance('Rp175,000');
  expect(screen.queryByText(NOT_CHARGED)).toBeNull();
});

test('"placed" turns into the refund', async () => {
  const customer = await openShop();
  const mend = await loseReply();
  await tap('Back to Home');
  mend();
  await see(PLACED);
  await seeBalance('Rp175,000');

  await sandbox.sendResult((await newestSale(customer)).id, 'failed');
  await seeBalance('Rp200,000');
  await waitFor(() => expect(screen.queryByText(PLACED)).toBeNull());
  await seeStrip(REFUNDED, ORDER);
});

test('a failure behind later sales is told on every screen, and after a restart, until it is seen', async () => {
  const customer = await openShop();
  const { id } = await sellAndGoHome(customer);
  for (let later = 0; later < 3; later += 1) await customer.buy();
  await tap('Credit');
  await sandbox.sendResult(id, 'failed');
  await seeStrip(REFUNDED, ORDER);

  await setOnline(false);
  await restartApp();
  await seeStrip(REFUNDED, ORDER);
  await tap('Profile');
  await tap('See the order');
  await see(/Rp25,000 is back in your balance/);
  noStrip();
  await restartApp();
  noStrip();
});

test("a receipt says that a failure is another order's, without its number", async () => {
  const customer = await openShop();
  const { id } = await sellAndGoHome(customer);
  const next = await customer.buy();
  await sandbox.sendResult(next.id, 'success');
  await restartApp();
  await tap(new RegExp(next.destination));
  await tap('Receipt');

  await sandbox.sendResult(id, 'failed');
  await seeStrip(REFUNDED, 'About another order');
  expect(screen.queryByText(new RegExp(NUMBER))).toBeNull();
});

test('a flagged sale is told once, stays listed, and its late success is told too', async () => {
  const customer = await openShop();
  const { id } = await sellAndGoHome(customer);
  await screen.findByRole('button', { name: '1 order to watch' });
  noStrip();

  await sandbox.advance(31 * 60);
  await seeStrip(FLAGGED, ORDER);
  await tap('1 order to watch');
  await tap('OK');
  await see(FLAGGED);
  await tap('Back');
  noStrip();

  await setInForeground(false);
  await sandbox.sendResult(id, 'success');
  await setInForeground(true);
  await seeStrip('Order succeeded', ORDER);
});

test('an ordinary success leaves the list without a word, but a token waits to be handed over', async () => {
  await sandbox.setSupplier('hold');
  const customer = await sandbox.signUp({ balance: 200_000 });
  const meter = '14012345678';
  const token = await customer.buy({
    productCode: 'PLN20',
    destination: meter,
  });
  const data = await customer.buy();
  await openAs(customer);
  await screen.findByRole('button', { name: '2 orders to watch' });

  await sandbox.sendResult(data.id, 'success');
  await sandbox.sendResult(token.id, 'success');
  await seeStrip('Order succeeded', `${token.productName}, ${meter}`);
  await tap('1 order to watch');
  await tap('OK');
  await see('Nothing to watch');
});

test('pending sales that this phone never listed are followed, a batch as one order', async () => {
  await sandbox.setSupplier('hold');
  const customer = await sandbox.signUp({ balance: 200_000 });
  const destinations = ['001234500001', '001234500002', '001234500003'];
  const transactions = await activate(customer, destinations);
  for (let later = 0; later < 3; later += 1) await customer.buy();
  await openAs(customer);
  await screen.findByRole('button', { name: '4 orders to watch' });

  const [{ productName }, ...failing] = transactions;
  for (const { id } of failing) await sandbox.sendResult(id, 'failed');
  await seeStrip(REFUNDED, `2 × ${productName}`);
  await tap('See the order');
  await see('0 of 3 activated');
  await tap('Back');
  noStrip();
});

test('an order that is found while another screen covers Confirm waits for the user to come back', async () => {
  const customer = await openShop();
  await customer.buy();
  await restartApp();
  const mend = await loseReply();
  await tap('1 order to watch');
  mend();
  await see(PLACED);
  await see('Orders to watch');

  await tap('Back');
  await see(/on its way/);
  await see(NUMBER);
});

test('order keys and sales stored without a watchlist open whole', async () => {
  await sandbox.setSupplier('hold');
  const customer = await sandbox.signUp({ balance: 200_000 });
  const kept = await customer.buy();
  const key = crypto.randomUUID();
  await customer.order({ destination: NUMBER }, key);
  phone.storage.set('user:attempts', JSON.stringify([{ key, summary: ORDER }]));
  phone.storage.set('user:transactions', JSON.stringify([kept]));
  await sandbox.sendResult(kept.id, 'failed');
  const mend = intercept('POST /orders/resolve', cut);

  await openAs(customer);
  await chooseData();
  await see('Confirm');
  noPinPad();
  mend();
  await see('You have already bought this');
  await seeStrip(REFUNDED, `${kept.productName}, ${kept.destination}`);
});
