import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PIN } from '../../../sandbox/src/testing/client';
import {
  NUMBER,
  chooseData,
  enterPin,
  noPinPad,
  openAs,
  restartApp,
  see,
  seeBalance,
  tap,
  type,
  withSandbox,
} from '../testing/appDriver';
import {
  cut,
  intercept,
  rewrite,
  setOnline,
  traffic,
} from '../testing/network';
import { phone } from '../testing/phone';

const sandbox = withSandbox();
const NOT_CHARGED = 'Service busy, your balance was not charged';

async function signUp(balance = 100_000) {
  const customer = await sandbox.signUp({ balance });
  await openAs(customer);
  return customer;
}

async function chooseToken(meter) {
  await tap('Electricity Token');
  await type('Meter number or customer ID', meter);
  await tap(/PLN 20\.000/);
}

/** The phone's list is out of date about one product. */
function listWrongly(code, changes) {
  intercept(
    'GET /catalogue?category=data',
    rewrite(({ products }) => ({
      products: products
        .filter((one) => one.code === code)
        .map((one) => ({ ...one, ...changes })),
    }))
  );
}

const ordersSent = () =>
  traffic.filter((line) => line.startsWith('POST /orders '));

afterEach(() => jest.restoreAllMocks());

test('a purchase shows the balance afterwards, and going back from its status leads Home', async () => {
  await signUp();
  await chooseData();
  await see('Rp75,000');
  await enterPin();
  await see('Success');

  await tap('Back');
  await seeBalance('Rp75,000');
});

test('a short balance shows the shortfall and suggests it as a deposit', async () => {
  await signUp(10_000);
  await chooseData();
  await see('Your balance is Rp15,000 short.');
  noPinPad();

  await tap('Top Up Balance');
  expect(
    await see('You need Rp15,000 more for this purchase.')
  ).toBeOnTheScreen();
});

test('a balance spent on another phone turns into a shortfall', async () => {
  const customer = await signUp(30_000);
  await chooseData();
  await see('Rp5,000');
  await customer.buy();
  await enterPin();

  await see('Short by');
  expect(await see('Your balance is Rp20,000 short.')).toBeOnTheScreen();
});

test('a changed price is charged only after it is accepted', async () => {
  listWrongly('TSELDATA25', { basePrice: 24_000 });
  const customer = await signUp();
  await chooseData();
  await enterPin();
  await see('The price has changed from Rp24,000 to Rp25,000.');
  noPinPad();
  expect(await customer.balance()).toBe(100_000);

  await tap('Accept the new price');
  await enterPin();
  await see('Success');
  expect(await customer.balance()).toBe(75_000);
});

test('a product that has just run out says so in place of the PIN pad', async () => {
  listWrongly('TSELDATA150', { inStock: true });
  await signUp(200_000);
  await chooseData(/55 GB/);
  await enterPin();

  await see('Out of stock');
  noPinPad();
  await tap('Choose another');
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue(NUMBER);
});

test('"Choose another" opens the list with the number, also when buying again from a sale', async () => {
  listWrongly('TSELDATA25', { inStock: false });
  const customer = await sandbox.signUp({ balance: 100_000 });
  await customer.buy({ destination: NUMBER });
  await openAs(customer);
  await tap(new RegExp(NUMBER));
  await tap('Buy again');
  await tap('Choose another');

  expect(await screen.findByLabelText('Phone number')).toHaveDisplayValue(
    NUMBER
  );
});

test('a seventh digit on a wrong PIN does not spoil the next try', async () => {
  await signUp();
  await chooseData();
  await enterPin('00000');
  const zero = screen.getByRole('button', { name: '0' });
  await act(async () => {
    fireEvent.press(zero);
    fireEvent.press(zero);
  });
  await waitFor(() => expect(ordersSent()).toEqual(['POST /orders 403']));

  await enterPin();
  await see('Success');
});

test('a repeat needs "Buy again", and a double tap on it buys once', async () => {
  const customer = await signUp();
  await customer.buy({ destination: NUMBER });
  await chooseData();
  await enterPin();
  await see('Buy this again?');
  await tap('Cancel');
  expect(await customer.balance()).toBe(75_000);

  await enterPin();
  const buyAgain = await screen.findByRole('button', { name: 'Buy again' });
  await act(async () => {
    fireEvent.press(buyAgain);
    fireEvent.press(buyAgain);
  });
  await see('Success');
  expect(ordersSent()).toHaveLength(3);
  expect(await customer.balance()).toBe(50_000);
});

test('the key is on the phone before the order leaves, and the PIN never is', async () => {
  let stored;
  intercept('POST /orders', (send) => {
    stored = new Map(phone.storage);
    return send();
  });
  const customer = await signUp();
  await chooseData();
  await enterPin();
  await see('Success');

  const [{ key }] = JSON.parse(stored.get('user:attempts'));
  const { transactions } = await customer.call(
    'POST',
    '/orders/resolve',
    {},
    { 'idempotency-key': key }
  );
  expect(transactions).toHaveLength(1);
  expect([...stored.values(), ...phone.storage.values()].join()).not.toContain(
    PIN
  );
});

test('an order whose key cannot be saved is not sent', async () => {
  await signUp();
  await chooseData();
  jest.spyOn(phone.storage, 'set').mockImplementation(() => {
    throw new Error('Disk full');
  });
  await enterPin();

  await see(NOT_CHARGED);
  expect(ordersSent()).toEqual([]);
});

test('an order whose reply was lost is found after a restart, and never sent again', async () => {
  intercept('POST /orders', (send) => send().then(cut));
  const mend = intercept('POST /orders/resolve', cut);
  const customer = await signUp();
  await chooseData();
  await enterPin();
  await see('Checking your order');

  await restartApp();
  await see('Checking your order');
  mend();
  await see('Your order was placed');
  await seeBalance('Rp75,000');
  expect(await customer.balance()).toBe(75_000);
});

test('a refusal that arrives after leaving Confirm is told on Home', async () => {
  let release;
  const left = new Promise((resolve) => (release = resolve));
  intercept('POST /orders', (send) => left.then(send));
  await signUp();
  await chooseData();
  await enterPin('000000');
  await tap('Back');
  await tap('Back');
  await see('Sending your order');

  release();
  await see('Wrong PIN. 2 tries left.');
  expect(await see(`Telkomsel Internet 4 GB, ${NUMBER}`)).toBeOnTheScreen();
});

test('offline, the PIN pad is disabled', async () => {
  await signUp();
  await chooseData();
  await setOnline(false);

  await see('Buying needs a connection.');
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
});

test('a meter that nobody has cannot be paid for', async () => {
  await signUp();
  await chooseToken('14012399905');

  await see(/No customer has this number/);
  noPinPad();
});

test('with the name look-up down, a token is still sold, with a notice', async () => {
  await signUp();
  await chooseToken('14012399909');
  await see(/cannot check the owner’s name/);
  await enterPin();

  expect(await see('Success')).toBeOnTheScreen();
});
