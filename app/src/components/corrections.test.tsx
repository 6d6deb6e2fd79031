import { screen, waitFor } from '@testing-library/react-native';
import { signInToOffice } from '../../../server/src/office/testing/staffClient';
import {
  chooseData,
  comeBack,
  noStrip,
  openAs,
  restartApp,
  see,
  seeBalance,
  seeStrip,
  tap,
  withSandbox,
} from '../testing/appDriver';
import { setOnline, traffic } from '../testing/network';
import { phone } from '../testing/phone';

const sandbox = withSandbox();
const CODE_LATE = 'Paid, but the code has not come';

const named = (sale) => `${sale.productName}, ${sale.destination}`;

async function ended(status, { balance = 100_000, order, sn } = {}) {
  await sandbox.setSupplier('hold');
  const customer = await sandbox.signUp({ balance });
  const { id } = await customer.buy(order);
  await sandbox.sendResult(id, status, { sn });
  return { customer, sale: await customer.settled(id) };
}

/** Pushes a sale off Home, so that the overview does not carry it anyway. */
async function sellThreeMore(customer) {
  for (let later = 0; later < 3; later += 1) {
    const { id } = await customer.buy({ productCode: 'TSELDATA5' });
    await sandbox.sendResult(id, 'success');
  }
}

async function staff(action, { reference }, fields) {
  const office = await signInToOffice(sandbox.url);
  const { status } = await office.act(`/orders/${reference}`, action, fields);
  expect(status).toBe(200);
}

/** Resolves once the overview has been heard again. */
async function restartOnline() {
  traffic.splice(0);
  await restartApp();
  await waitFor(() => expect(traffic).toContain('GET /overview 200'));
  await tap('Profile');
}

test('a reversed success is told, and leaves the totals, the receipt and the cache', async () => {
  const { customer, sale } = await ended('success');
  await openAs(customer);
  await tap('History');
  await see(/^1 success/);
  await tap(new RegExp(sale.destination));
  await tap('Receipt');
  await screen.findByLabelText(sale.sn);

  await staff('success reversed', sale);
  await comeBack();
  await see('No receipt');
  await seeStrip('Not delivered after all: refunded', named(sale));
  await tap('Back');
  await see(/^It was not delivered after all/);
  await tap('Back');
  await see(/^0 success/);
  noStrip();
  await waitFor(() =>
    expect([...phone.storage.values()].join()).not.toContain(sale.sn)
  );
});

test('a replaced SN is told on another screen, and is the one that opens offline', async () => {
  const { customer, sale } = await ended('success');
  await openAs(customer);
  await see(sale.destination);
  await sellThreeMore(customer);
  await tap('Credit');

  await staff('SN replaced', sale, { sn: '0425000000021112' });
  await comeBack();
  await seeStrip('Order has a new SN or code', named(sale));
  await setOnline(false);
  await restartApp();
  await tap('See the order');
  await see(/^Corrected by staff/);
  await tap('Receipt');
  expect(await screen.findByLabelText('0425000000021112')).toBeOnTheScreen();
});

test('a refund that was spent and is then charged again shows as owed, until a deposit covers it', async () => {
  const { customer, sale } = await ended('failed', { balance: 25_000 });
  await sandbox.sendResult((await customer.buy()).id, 'success');
  await openAs(customer);
  await see('Failed, balance refunded');
  const { balanceVersion } = await customer.me();

  await staff('late success accepted', sale);
  expect(await customer.me()).toMatchObject({ balanceVersion, owed: 25_000 });
  await comeBack();
  await seeStrip('Delivered after all: charged again', named(sale));
  await see('You owe Rp25,000');
  await chooseData();
  await see('You need Rp50,000 more for this purchase.');

  await customer.fund(60_000);
  await comeBack();
  await see('Your balance now covers this purchase.');
  await restartApp();
  await seeBalance('Rp35,000');
  expect(screen.queryByText(/^You owe/)).toBeNull();
});

test('a correction to a sale that the phone never held is told once', async () => {
  const { customer, sale } = await ended('failed');
  await sellThreeMore(customer);
  await staff('late success accepted', sale);
  await openAs(customer);

  await seeStrip('Staff corrected this order', named(sale));
  await tap('See the order');
  await see(/^It was delivered and is charged once/);
  await restartOnline();
  noStrip();
});

test.each([
  [
    'token',
    { productCode: 'PLN20', destination: '14012345678' },
    '12345678901234567890',
  ],
  ['voucher code', { productCode: 'TSELKODE14' }, '98765432109876543'],
])(
  'a success without its %s is followed behind later sales, through the flag, to the code',
  async (_, order, code) => {
    const { customer, sale } = await ended('success', { order, sn: '' });
    await openAs(customer);
    await see(sale.destination);
    await sellThreeMore(customer);
    noStrip();

    await sandbox.advance(31 * 60);
    await restartApp();
    await seeStrip(CODE_LATE, named(sale));
    await tap('See the order');
    await screen.findByRole('heading', { name: 'Waiting for the code' });
    await see(new RegExp(`do not buy it again.*${sale.reference}`));
    expect(screen.queryByText('Buy again')).toBeNull();
    await tap('Receipt');
    await see(/^The token or voucher code has not come/);
    await restartApp();
    await screen.findByRole('button', { name: '1 order to watch' });
    noStrip();

    await sandbox.sendResult(sale.id, 'success', { sn: code });
    await comeBack();
    await seeStrip('Order succeeded', named(sale));
    await tap('See the order');
    await screen.findByLabelText(code);
    await tap('Back');
    expect(screen.queryByRole('button', { name: /to watch/ })).toBeNull();
  }
);

test('an SN that holds no token is followed like a missing one', async () => {
  const order = { productCode: 'PLN20', destination: '14012345679' };
  const { customer, sale } = await ended('success', { order, sn: 'SITI/R1' });
  await openAs(customer);
  await see(sale.destination);
  await sellThreeMore(customer);

  await sandbox.sendResult(sale.id, 'success', { sn: '22345678901234567890' });
  await seeStrip('Order succeeded', named(sale));
});

test('a plain SN that never comes is no news', async () => {
  const { customer, sale } = await ended('success', { sn: '' });
  await sandbox.advance(32 * 60);
  await openAs(customer);
  await see(sale.destination);
  noStrip();
  expect(screen.queryByRole('button', { name: /to watch/ })).toBeNull();
});

test('a user and a once-flagged success stored without the newer fields owe nothing and await nothing', async () => {
  const { customer, sale } = await ended('success');
  const store = (key, value) =>
    phone.storage.set(`user:${key}`, JSON.stringify(value));
  store('account', { ...(await customer.me()), owed: undefined });
  store('transactions', [
    {
      ...sale,
      flaggedAt: sale.createdAt,
      awaitsCode: undefined,
      correctedAt: undefined,
    },
  ]);
  await setOnline(false);
  await openAs(customer);
  expect(screen.queryByText(/^You owe/)).toBeNull();
  expect(screen.queryByRole('button', { name: /to watch/ })).toBeNull();

  await tap('History');
  await tap(new RegExp(sale.destination));
  await screen.findByRole('heading', { name: 'Success' });
  expect(await screen.findByLabelText(sale.sn)).toBeOnTheScreen();
});
