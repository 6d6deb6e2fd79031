import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Modal } from 'react-native';
import { signInToOffice } from '../../../server/src/office/testing/staffClient';
import {
  activate,
  chooseData,
  comeBack,
  seeStrip,
  enterPin,
  openAs,
  see,
  tap,
  type,
  withSandbox,
} from '../testing/appDriver';
import { cut, intercept, setOnline } from '../testing/network';
import { phone } from '../testing/phone';

const sandbox = withSandbox();

async function newShop() {
  const shop = await sandbox.signUp({ balance: 100_000 });
  return { shop, sell: async () => shop.settled((await shop.buy()).id) };
}

async function typePrice() {
  const { shop, sell } = await newShop();
  const sale = await sell();
  await openAs(shop);
  await tap(new RegExp(sale.destination));
  await tap('Receipt');
  await tap('Edit price');
  await type('Selling price', '27.000');
  return `PATCH /transactions/${sale.id}`;
}

const seeTotal = (figure) =>
  waitFor(() =>
    expect(screen.getByTestId('paper')).toHaveTextContent(`Total${figure}`, {
      exact: false,
    })
  );

test('on a slow link, Cancel and Back wait for the price to be saved', async () => {
  let arrive;
  const arrival = new Promise((resolve) => (arrive = resolve));
  intercept(await typePrice(), (send) => arrival.then(send));
  // Not `tap`, which would wait for the save.
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled()
  );
  await act(async () =>
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')
  );
  expect(screen.getByLabelText('Selling price')).toBeOnTheScreen();
  arrive();
  await seeTotal('Rp27,000');
  await waitFor(() =>
    expect(screen.queryByLabelText('Selling price')).toBeNull()
  );
});

test('when the reply is lost, the receipt shows the price that the server holds', async () => {
  intercept(await typePrice(), (send) => send().then(cut));
  await tap('Save');
  await see(/this may not be saved/);
  await tap('Cancel');
  await seeTotal('Rp27,000');
});

test('someone who buys for themselves meets no shop tools unless they ask', async () => {
  await openAs((await newShop()).shop);
  await chooseData();
  await enterPin();
  await see('Success');
  expect(screen.queryByText(/Your cost|Print|has not paid/)).toBeNull();
  await tap('Sold to a customer?');
  await see('The customer has not paid yet');
});

test('a price that has fallen to the cost is warned of, before the sale and among the prices', async () => {
  const { shop } = await newShop();
  await shop.call('PUT', '/selling-prices/TSELDATA25', { sellPrice: 25_000 });
  await openAs(shop);
  await chooseData();
  await see(
    'Your selling price, Rp25,000, no longer exceeds what this costs you.'
  );
  await tap('Back');
  await tap('Back');
  await tap('Profile');
  await tap('Selling prices');
  await see('1 price no longer above cost');
});

test('a retry of one serial joins its batch, which stays one row, offline too', async () => {
  const { shop } = await newShop();
  await sandbox.setSupplier('hold');
  const [sold, failed] = await activate(shop, ['001234500001', '001234500002']);
  await sandbox.sendResult(sold.id, 'success');
  await sandbox.sendResult(failed.id, 'failed');
  await shop.call('PATCH', `/batches/${sold.batchId}`, { sellPrice: 12_000 });
  await sandbox.setSupplier('auto');
  await openAs(shop);
  await tap(/2 vouchers/);
  await tap('Retry 1 failed');
  await see('Enter your PIN to pay Rp9,000');
  await see('Rp12,000');
  await enterPin();
  await see('2 of 2 activated');

  await tap('Done');
  await setOnline(false);
  await tap('History');
  const rows = await screen.findAllByRole('button', { name: /Aktivasi/ });
  expect(rows).toHaveLength(1);
  expect(rows[0]).toHaveTextContent(/Rp24,0002 vouchers.*Success/);
});

test('the export is shared as a UTF-8 file', async () => {
  const { shop, sell } = await newShop();
  await shop.call('PUT', `/transactions/${(await sell()).id}/customer`, {
    name: 'Déwi 🙂',
  });
  await openAs(shop);
  await tap('Profile');
  await tap('Day close');
  await tap('Export sales (CSV)');
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  const [, base64] = phone.shared[0].split(';base64,');
  expect(Buffer.from(base64, 'base64').toString()).toMatch(
    /^\ufeffTime,.*\r\n.*,Déwi 🙂,/
  );
});

test('a reported problem is answered in the office, and the answer is news', async () => {
  const { shop, sell } = await newShop();
  const sale = await sell();
  await openAs(shop);
  await tap(new RegExp(sale.destination));
  await tap('Report a problem');
  await tap('Send');
  await see('Say what went wrong.');
  await type('What went wrong?', 'The quota has not come');
  await tap('Send');
  await see(/^Staff have it/);
  await tap('Back');

  const office = await signInToOffice(sandbox.url);
  await office.act('/problems', 'problem answered', {
    answer: 'It came at 10.02',
  });
  await comeBack();
  await seeStrip('Staff answered your report', sale.productName);
  await tap('See the order');
  await see(/It came at 10.02/);
});

test('Home tells of a freeze and of the seller’s announcement, and Profile has their links', async () => {
  const { shop } = await newShop();
  const office = await signInToOffice(sandbox.url);
  await office.act('/site', 'site saved', {
    announcementId: 'Libur Senin',
    label1: 'WhatsApp',
    url1: 'wa.me/62812',
  });
  await office.act(`/users/${(await shop.me()).id}`, 'account frozen');
  await openAs(shop);
  await see(/^Your account is frozen/);
  await see('Libur Senin');
  await tap('Profile');
  Linking.openURL.mockResolvedValueOnce();
  await tap('WhatsApp');
  expect(Linking.openURL).toHaveBeenLastCalledWith('https://wa.me/62812');
});
