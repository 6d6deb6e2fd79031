import { screen } from '@testing-library/react-native';
import {
  enterPin,
  openAs,
  see,
  tap,
  type,
  withSandbox,
} from '../testing/appDriver';
import { cut, hang, intercept } from '../testing/network';

const sandbox = withSandbox();
const STILL_ASKING = 'Still asking the biller';

async function open(category) {
  await openAs(await sandbox.signUp({ balance: 2_000_000 }));
  await tap(category);
}

async function checkSlowBill(customerId) {
  await open('Bills');
  await type('Search billers', 'PLN Pascabayar');
  await tap('PLN Pascabayar');
  await type('Customer ID', customerId);
  await tap('Check bill');
  await see(STILL_ASKING);
}

async function chooseSlowMeter(meter) {
  await open('Electricity Token');
  await type('Meter number or customer ID', meter);
  await see(/^Still asking for the owner’s name/);
}

test.each([
  ['reply', '530000099910'],
  ['callback', '530000099911'],
])('a bill that comes in a slow %s is waited for', async (_, customerId) => {
  await checkSlowBill(customerId);

  await see(/^Pay Rp/);
  expect(screen.queryByText(STILL_ASKING)).toBeNull();
});

test('a request that is lost meanwhile does not end the wait', async () => {
  await checkSlowBill('530000399911');
  const mend = intercept('POST /inquiries', () => {
    mend();
    return cut();
  });

  await see(/^Pay Rp/);
});

test('a biller that takes over a minute is given up', async () => {
  await checkSlowBill('530000199911');
  await sandbox.advance(61);

  await see(/^The biller is not answering/);
  expect(screen.queryByText(STILL_ASKING)).toBeNull();
});

test("the next customer's bill does not wait for a slow one", async () => {
  await checkSlowBill('530000299911');
  await type('Customer ID', '530000099906');
  expect(screen.queryByText(STILL_ASKING)).toBeNull();

  await tap('Check bill');
  await see(/^There is no bill to pay/);
});

test("a meter's owner who comes slowly is shown", async () => {
  await chooseSlowMeter('14012399910');
  expect(await see(/CONTOH/)).toBeOnTheScreen();
});

test('a token can be bought while its owner is still being asked for', async () => {
  hang('POST /lookups');
  await chooseSlowMeter('14012345678');
  await tap(/PLN 20\.000/);
  await see(/^Enter your PIN/);
  await see(/^Still asking for the owner’s name/);
  expect(screen.getByRole('button', { name: '1' })).toBeEnabled();

  await enterPin();
  await see('Success');
});
