import { screen, waitFor } from '@testing-library/react-native';
import {
  openAs,
  restartApp,
  see,
  tap,
  type,
  withSandbox,
} from '../testing/appDriver';
import { intercept, rewrite, traffic } from '../testing/network';
import * as availability from './products/hooks/useUnavailability';
import * as sections from './products/utils/productSections';

const sandbox = withSandbox();
const DATA = 'GET /catalogue?category=data';

async function open(category, balance = 100_000) {
  await openAs(await sandbox.signUp({ balance }));
  await tap(category);
}

const changeProducts = (change) =>
  intercept(
    DATA,
    rewrite(({ products }) => ({ products: change(products) }))
  );
const chosenOperator = () => screen.getByRole('radio', { checked: true });

afterEach(() => jest.restoreAllMocks());

test('"Last bought" is not a sale that failed, even while the list is open', async () => {
  const customer = await sandbox.signUp({ balance: 100_000 });
  const destination = '081234567890';
  const firstProduct = () =>
    screen.getAllByRole('button', { name: /^Telkomsel Internet/ })[0];
  await sandbox.setSupplier('hold');
  const buy = (productCode) => customer.buy({ productCode, destination });
  await sandbox.sendResult((await buy('TSELDATA25')).id, 'success');
  const pending = await buy('TSELDATA5');
  await openAs(customer);
  await tap('Data');
  await tap(destination);
  await see('Last bought');
  expect(firstProduct()).toHaveTextContent(/Internet 1 GB/);

  await sandbox.sendResult(pending.id, 'failed');
  await waitFor(() =>
    expect(firstProduct()).toHaveTextContent(/Internet 4 GB/)
  );
});

test('the prefix picks the operator, and an override lasts until the prefix changes', async () => {
  await open('Data');
  await type('Phone number', '0817');
  expect(chosenOperator()).toHaveTextContent('XL');

  await tap('Tri', 'radio');
  await type('Phone number', '08171234');
  await see('Tri Happy 1 GB');
  await see('This number looks like XL, but the product is for Tri.');

  await type('Phone number', '+62 851');
  expect(chosenOperator()).toHaveTextContent('Telkomsel');
  await see(/may be Telkomsel or by.U/);
});

async function openAfterBuying(category, order) {
  const customer = await sandbox.signUp({ balance: 100_000 });
  await customer.settled((await customer.buy(order)).id);
  await openAs(customer);
  await tap(category);
}

test('a chosen wallet stays when a recent number last bought another', async () => {
  const destination = '081234567890';
  await openAfterBuying('E-Wallet', { productCode: 'DANA10', destination });
  await tap('OVO', 'radio');
  await tap(destination);

  expect(chosenOperator()).toHaveTextContent('OVO');
});

test("a recent player's zone goes with their ID, and their ID with their game", async () => {
  const player = { destination: '12345678', zoneId: '2001' };
  await openAfterBuying('Game Voucher', { productCode: 'ML28', ...player });
  await tap('12345678 (2001)');
  expect(screen.getByLabelText('Zone ID')).toHaveDisplayValue('2001');

  await type('Game user ID', '87654321');
  await tap('Mobile Legends', 'radio');
  expect(screen.getByLabelText('Zone ID')).toHaveDisplayValue('');

  await type('Zone ID', '3002');
  await type('Game user ID', '87654322');
  expect(screen.getByLabelText('Zone ID')).toHaveDisplayValue('3002');

  await tap('Clear');
  await see('12345678 (2001)');
  await tap('Free Fire', 'radio');
  expect(screen.queryByText('12345678 (2001)')).toBeNull();
});

test('a number that is too short is refused beside its field, and stays typed', async () => {
  await open('Data');
  await type('Phone number', '0812345');
  await tap(/Internet 4 GB/);

  await see(/^That does not look right\. 10 to 13 digits/);
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0812345');
});

test('out-of-stock and closed products cannot be chosen, and say why', async () => {
  await sandbox.advanceToMidnight(60);
  const closedHours = { from: '23:00', until: '01:00' };
  changeProducts((products) =>
    products.map((one) =>
      one.code === 'TSELDATA25' ? { ...one, closedHours } : one
    )
  );
  await open('Data');
  await type('Phone number', '0812');
  await type('Search products', '55 gb');
  expect(screen.getByRole('button', { name: /Out of stock/ })).toBeDisabled();

  await type('Search products', '25.000');
  expect(
    screen.getByRole('button', { name: /Closed until 01:00 WIB/ })
  ).toBeDisabled();
});

test('at a zero balance, choosing a product leads to Top Up Balance with its price', async () => {
  await open('Data', 0);
  await type('Phone number', '081234567890');
  await tap(/Internet 4 GB/);

  expect(
    await see('You need Rp25,000 more for this purchase.')
  ).toBeOnTheScreen();
});

test('an unchanged catalogue is not downloaded again after a restart', async () => {
  await open('Data');
  await see('Enter a number');
  traffic.splice(0);
  await restartApp();
  await tap('Data');

  await waitFor(() =>
    expect(
      traffic.filter((line) => line.includes('/catalogue')).sort()
    ).toEqual(['GET /catalogue 304', `${DATA} 304`])
  );
});

test('a product list opens from the cache while the network hangs', async () => {
  await open('Data');
  await see('Enter a number');
  intercept(DATA, () => new Promise(() => {}));
  await restartApp();
  await tap('Data');
  await type('Phone number', '0812');

  expect(await see('Telkomsel Internet 4 GB')).toBeOnTheScreen();
});

test('typing a number over 2,000 products draws one screenful once, and nothing per keystroke', async () => {
  changeProducts((products) => {
    const model = products.find(({ code }) => code === 'TSELDATA25');
    return Array.from({ length: 2000 }, (_, n) => ({
      ...model,
      code: `P${n}`,
      name: `Package ${n}`,
    }));
  });
  await open('Data');
  await see('Enter a number');
  await waitFor(() => expect(traffic.join()).toContain('/recent-destinations'));
  // Each row calls the first once a render; each pass over the products calls the second.
  const rowRenders = jest.spyOn(availability, 'useUnavailability');
  const listPasses = jest.spyOn(sections, 'groupProducts');

  const number = '081234567890';
  for (let length = 1; length <= number.length; length += 1) {
    await type('Phone number', number.slice(0, length));
  }

  const rowsDrawn = screen.getAllByText(/^Package \d+$/).length;
  expect(rowsDrawn).toBeLessThanOrEqual(20);
  expect(rowRenders).toHaveBeenCalledTimes(rowsDrawn);
  expect(listPasses).toHaveBeenCalledTimes(1);
});

test('a product for both XL and Axis is offered to each one’s numbers, and to no other', async () => {
  changeProducts(([first, ...others]) => [
    { ...first, operator: 'XL/Axis', name: 'Kuota Bersama' },
    ...others,
  ]);
  await open('Data');
  for (const number of ['081712345678', '083812345678']) {
    await type('Phone number', number);
    await see('Kuota Bersama');
  }
  expect(screen.queryByRole('radio', { name: 'XL/Axis' })).toBeNull();
  await type('Phone number', '081212345678');
  await see('Telkomsel Internet 4 GB');
  expect(screen.queryByText('Kuota Bersama')).toBeNull();
});
