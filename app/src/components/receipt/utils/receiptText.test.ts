import { receiptStrings } from '../../../strings/receipt';
import { billSale, sale, tokenSale } from '../../../testing/sales';
import { formatDateTime } from '../../../utils/dates';
import { toPlainText } from '../../../utils/slip';
import { toChatText } from './chatText';
import { layOutSlip } from './layOutSlip';
import { buildReceipt } from './receiptModel';
import { receiptSlip } from './receiptSlip';

const SHOP = { shopName: 'Konter Bu Sri', receiptFooter: 'Jl. Melati 3' };
const RULE = '-'.repeat(32);

function receiptOf(transaction, language = 'en', context = {}) {
  const words = receiptStrings[language];
  return buildReceipt(transaction, { shop: SHOP, language, words, ...context });
}

const toPrinterText = (receipt) =>
  toPlainText(layOutSlip(receiptSlip(receipt), 58));

const withoutDate = (receipt) => ({
  ...receipt,
  details: receipt.details.slice(1),
});

test('a token is shared in five groups of four, with its name, tariff and kWh', () => {
  const transaction = tokenSale();
  const receipt = receiptOf(transaction, 'en', { destinationLabel: 'Meter' });
  expect(toChatText(receipt)).toBe(`Konter Bu Sri
Purchase receipt

Date: ${formatDateTime(transaction.createdAt, 'en')}
Reference: 10000042
Product: PLN 20.000
Meter: 14000000001
Name: SITI CONTOH
Tariff/power: R1M/900VA
kWh: 14.5

Token:
0234 5678 9012 3456 7890

Total: Rp23,000

Jl. Melati 3`);
});

test('an electricity bill prints the lines that people know', () => {
  expect(toPrinterText(withoutDate(receiptOf(billSale(), 'id')))).toBe(`\
         Konter Bu Sri
    Struk pembayaran tagihan
${RULE}
No. referensi           10000042
Produk            PLN Pascabayar
IDPEL               530000000001
Nama                 SITI CONTOH
Tarif/daya                R1/900
BL/TH                   Des 2026
Stand meter          10100-10180
${RULE}
               SN
         0PLN210Z88AB12
${RULE}
Rp tag PLN              Rp80.200
Denda                    Rp5.000
Admin bank               Rp4.800
Total bayar             Rp90.000
${RULE}
          Jl. Melati 3`);
});

test.each([
  ['a package', sale(), /\b25[.,]?000\b/],
  ['a token', tokenSale(), /20[.,]?500/],
  ['a bill', billSale(), /88[.,]?450|3[.,]?250|1[.,]?550/],
])('neither form of %s gives away the cost', (_kind, transaction, cost) => {
  const receipt = receiptOf(transaction);
  expect(toChatText(receipt)).not.toMatch(cost);
  expect(toPrinterText(receipt)).not.toMatch(cost);
});

test('a selling price of 0 is Rp0, not the cost', () => {
  expect(receiptOf(sale({ sellPrice: 0 })).total.value).toBe('Rp0');
});

test('a 20-digit SN that is no token is shared as it came', () => {
  expect(toChatText(receiptOf(sale()))).toContain('SN:\n04250000000211122233');
});

test.each([
  ['04250000000211122233', '0425 0000 0002 1112 2233'],
  ['0425000001', '0425 0000 01'],
  ['*838*1234567890123456#', '*838*1234567890123456#'],
])('with "SN large" on, %s is shared as %s', (sn, shared) => {
  const receipt = receiptOf(sale({ sn }), 'en', { isSnLarge: true });
  expect(toChatText(receipt)).toContain(`SN:\n${shared}\n`);
});

test('an electricity SN without a token is not shown, nor what to do with it', () => {
  const waiting = tokenSale({
    sn: 'SITI CONTOH/R1M/900VA',
    token: null,
    meter: null,
    awaitsCode: true,
  });
  expect(receiptOf(waiting, 'en', { notice: 'Type it in.' })).toMatchObject({
    serial: null,
    notice: '',
  });
});

test('a footer of two lines is two lines in a chat and on paper', () => {
  const shop = { ...SHOP, receiptFooter: 'Jl. Melati 3\nBandung' };
  const receipt = receiptOf(sale(), 'en', { shop });
  expect(toChatText(receipt)).toMatch(/\nJl. Melati 3\nBandung$/);
  expect(toPrinterText(receipt)).toMatch(/\n +Jl. Melati 3\n +Bandung$/);
});

test('the printer form spells names plainly', () => {
  const shop = { shopName: 'Café “Déwi” 🌸\u001b', receiptFooter: '' };
  const lines = toPrinterText(receiptOf(sale(), 'en', { shop })).split('\n');
  expect(lines[0].trim()).toBe('Cafe "Dewi"');
  expect(lines.at(-1).trim()).toBe('Thank you');
});

test('an SN character that can not be printed leaves a mark', () => {
  expect(toPrinterText(receiptOf(sale({ sn: '小明/AB12' })))).toContain(
    '??/AB12'
  );
});
