import fc from 'fast-check';
import { receiptStrings } from '../../../strings/receipt';
import { billSale, sale, tokenSale } from '../../../testing/sales';
import { formatDateTime } from '../../../utils/dates';
import { toChatText } from './chatText';
import { toPrinterText } from './printerText';
import { buildReceipt } from './receiptModel';

const SHOP = { shopName: 'Konter Bu Sri', receiptFooter: 'Jl. Melati 3' };
const RULE = '-'.repeat(32);

function receiptOf(transaction, language = 'en', context = {}) {
  const words = receiptStrings[language];
  return buildReceipt(transaction, { shop: SHOP, language, words, ...context });
}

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

test('the printer form spells names plainly and drops printer commands', () => {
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

test('the printer form keeps every SN character within 32 ASCII columns', () => {
  const name = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 80, size: 'max' }),
    fc.string({ unit: 'binary-ascii', maxLength: 160, size: 'max' }),
    fc.lorem({ maxCount: 20 })
  );
  const serial = fc.stringMatching(/^[!-~][ -~]{0,120}$/, { size: 'max' });

  fc.assert(
    fc.property(
      fc.array(name, { minLength: 7, maxLength: 7 }),
      serial,
      fc.integer({ min: 0, max: 100_000_000 }),
      fc.constantFrom('en', 'id'),
      (names, sn, sellPrice, language) => {
        const [shopName, receiptFooter, productName, destination] = names;
        const [destinationLabel, notice, packageSummary] = names.slice(4);
        const text = toPrinterText(
          receiptOf(
            sale({ productName, destination, sn, sellPrice }),
            language,
            {
              shop: { shopName, receiptFooter },
              destinationLabel,
              notice,
              packageSummary,
            }
          )
        );
        const unfit = text
          .split('\n')
          .filter((line) => !/^[ -~]{0,32}$/.test(line));
        expect(unfit).toEqual([]);
        expect(text.replace(/\s/g, '')).toContain(
          `${RULE}SN${sn.replace(/ /g, '')}${RULE}`
        );
      }
    ),
    { seed: 32, numRuns: 300 }
  );
});
