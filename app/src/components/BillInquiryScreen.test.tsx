import { screen } from '@testing-library/react-native';
import {
  enterPin,
  noPinPad,
  openAs,
  see,
  tap,
  type,
  withSandbox,
} from '../testing/appDriver';
import { hang, intercept, rewrite } from '../testing/network';

const sandbox = withSandbox();

async function checkBill(customerId, biller = 'PLN Pascabayar') {
  const customer = await sandbox.signUp({ balance: 2_000_000 });
  await openAs(customer);
  await tap('Bills');
  await type('Search billers', biller);
  await tap(biller);
  await type('Customer ID', customerId);
  await tap('Check bill');
  return customer;
}

test.each([
  ['530000099905', /^No customer has this number/],
  ['530000099906', /^There is no bill to pay/],
  ['530000099907', /^This bill has already been paid/],
  ['530000099909', /^The biller is not answering/],
  ['53000009', /^This biller does not use a number like that/],
])(
  '%s has a message of its own, and nothing to pay',
  async (customerId, message) => {
    await checkBill(customerId);

    await see(message);
    expect(screen.queryByText(/^Pay Rp/)).toBeNull();
  }
);

test.each([
  ['BPJS Kesehatan', '0001 2345 6789 0'],
  ['PDAM Kota Bandung', '1234567'],
  ['Telkom dan IndiHome', '121234567890'],
  ['Telkomsel Halo', '+62 811-2345-678'],
  ['Adira Finance', '123456789012'],
])('a %s bill is paid at its quoted total', async (biller, customerId) => {
  const customer = await checkBill(customerId, biller);
  const quoted = (await see(/^Pay Rp/)).props.children;
  await tap(/^Pay Rp/);
  await enterPin();

  await see('Success');
  const paid = 2_000_000 - (await customer.balance());
  expect(quoted).toBe(`Pay Rp${paid.toLocaleString('en')}`);
});

test('a biller offers its own recent customers, and checks one with a tap', async () => {
  const customer = await sandbox.signUp({ balance: 2_000_000 });
  const bill = await customer.call('POST', '/inquiries', {
    billerCode: 'PLNBILL',
    customerId: '530000000041',
  });
  const sale = await customer.buy({
    productCode: bill.billerCode,
    destination: bill.customerId,
    inquiryId: bill.id,
  });
  await customer.settled(sale.id);
  await openAs(customer);
  await tap('Bills');
  await type('Search billers', 'PLN Pascabayar');
  await tap('PLN Pascabayar');
  await see('Check bill');
  await tap(`${bill.customerId} · ${bill.customerName}`);

  await see(/^This bill has already been paid/);
  expect(screen.getByLabelText('Customer ID')).toHaveDisplayValue(
    bill.customerId
  );
});

test('a bill is no longer offered once the number is edited', async () => {
  await checkBill('530000000011');
  await see(/^Pay Rp/);
  await type('Customer ID', '530000000012');

  expect(screen.queryByText(/^Pay Rp/)).toBeNull();
});

test('a bill that is being paid says so at the PIN and at the next check, and leads to the payment', async () => {
  const bill = { billerCode: 'PLNBILL', customerId: '530000000051' };
  await sandbox.setSupplier('hold');
  const customer = await checkBill(bill.customerId);
  await tap(/^Pay Rp/);
  const { reference } = await customer.buy({
    productCode: bill.billerCode,
    destination: bill.customerId,
    inquiryId: (await customer.call('POST', '/inquiries', bill)).id,
  });
  async function followLink() {
    await see(/^This bill is being paid/);
    noPinPad();
    await tap('See the payment');
    await see(reference);
    await tap('Back');
  }

  await enterPin();
  await followLink();
  await tap('Back');
  await tap('Back');
  await tap('PLN Pascabayar');
  await type('Customer ID', bill.customerId);
  await tap('Check bill');
  await followLink();
});

test('a renewed inquiry with another total is accepted before the PIN', async () => {
  const stop = intercept(
    'POST /inquiries',
    rewrite((inquiry) => {
      hang(`GET /inquiries/${inquiry.id}`);
      return { ...inquiry, total: 1000 };
    })
  );
  await checkBill('530000000031');
  await tap('Pay Rp1,000');
  stop();
  const mend = intercept('POST /orders', (send) =>
    sandbox.advance(601).then(send)
  );
  await enterPin();
  await tap('New inquiry');
  mend();

  await see(/^The price has changed from Rp1,000 to Rp/);
  noPinPad();
  await tap('Accept the new price');
  await enterPin();
  await see('Success');
});

test('an inquiry that expires during the PIN is renewed in place', async () => {
  const customer = await checkBill('530000000021');
  await tap(/^Pay Rp/);
  const stop = intercept('POST /orders', (send) =>
    sandbox.advance(601).then(send)
  );
  await enterPin();
  await see(/inquiry has expired/);
  expect(await customer.balance()).toBe(2_000_000);

  stop();
  await tap('New inquiry');
  await enterPin();
  expect(await see('Success')).toBeOnTheScreen();
});
