import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import expected from '../testing/statements/expected.json';
import { whyNotDeposit } from './creditRow';
import { readStatement } from './readStatement';

const NOW = new Date('2027-01-08T03:00:00Z');
const sample = (name) =>
  readFileSync(
    new URL(`../testing/statements/${name}`, import.meta.url),
    'utf8'
  );
const read = (file) => readStatement(Buffer.from(file), NOW);
const essence = ({ credits }) =>
  credits.map(({ day, time, sen, paidOn }) => ({ day, time, sen, paidOn }));

describe.each(Object.entries(expected.files))(
  '%s',
  (name, { bank, credits }) => {
    const file = sample(name);

    test('gives every credit, in order', async () => {
      const statement = await read(file);
      expect(statement.method).toBe(`bank_${bank}`);
      expect(
        statement.credits.map((row) => ({
          date: row.day,
          time: row.time,
          amount: row.sen / 100,
          paidOn: row.paidOn ?? row.day,
          notDeposit: whyNotDeposit(row),
        }))
      ).toEqual(
        credits.map(({ date, time, amount, paidOn, notDeposit }) => ({
          date,
          time,
          amount,
          paidOn:
            paidOn ??
            (date ? date : expect.toBeOneOf([null, expect.any(String)])),
          notDeposit,
        }))
      );
    });

    test('reads the same from a workbook, with its figures as numbers', async () => {
      const delimiter = name.includes('semicolon') ? ';' : ',';
      const rows = parse(file, { delimiter, relax_column_count: true }).map(
        (cells) =>
          cells.map((cell) =>
            /^[\d,]*\.\d\d$|^\d+$/.test(cell)
              ? Number(cell.replaceAll(',', ''))
              : cell || null
          )
      );
      const saved = await read(await writeWorkbook(rows).toBuffer());
      const original = await read(file);
      expect(essence(saved)).toEqual(essence(original));
      expect(saved.credits[0].account).toBe(original.credits[0].account);
    });
  }
);

const edited = (name, from, to) => {
  expect(sample(name)).toMatch(from);
  return sample(name).replace(from, to);
};

test.each([
  [
    'English headings',
    'bca-personal.csv',
    /^No\. Rekening(.*?)Tanggal,Keterangan,Cabang,Jumlah,,Saldo(.*)Saldo Awal(.*)Kredit(.*)Saldo Akhir/s,
    'Account No.$1Date,Description,Branch,Amount,,Balance$2Starting Balance$3Credit$4Ending Balance',
  ],
  ['dates without a year', 'bca-personal-later.csv', /\/2027/g, ''],
  ['Indonesian months', 'mandiri-semicolon.csv', /December/g, 'Desember'],
  [
    'dates that a spreadsheet wrote day first',
    'mandiri-semicolon.csv',
    /(\d\d) (December|January) /g,
    (_, day, month) => `${day}/${month === 'January' ? 1 : 12}/`,
  ],
  ['no trailing commas', 'bni.csv', /,$/gm, ''],
  [
    'Indonesian figures',
    'bni.csv',
    /"([\d,]*)\.00"/g,
    (_, whole) => `"${whole.replaceAll(',', '.') || 0},00"`,
  ],
])('%s read the same', async (_, name, from, to) => {
  expect(essence(await read(edited(name, from, to)))).toEqual(
    essence(await read(sample(name)))
  );
});

test('newest-first rows still add up', async () => {
  const [heading, ...rows] = sample('bri.csv').trim().split('\n');
  const { credits } = await read([heading, ...rows.reverse()].join('\n'));
  expect(credits.map(({ sen }) => sen / 100)).toEqual([
    1_500_433, 250_000, 250_000, 100_274,
  ]);
});

test('a payer’s note cannot name the day, or pass for interest', async () => {
  const noted = edited(
    'bca-personal-later.csv',
    /DR 002 RATIH/g,
    'TANGGAL :01/01 Bunga'
  );
  const rows = (await read(noted)).credits.filter(
    ({ sen }) => sen === 50_012_700
  );
  expect(rows.map((row) => [row.paidOn, whyNotDeposit(row)])).toEqual([
    [null, undefined],
    [null, undefined],
  ]);
});

test.each([
  [
    'a changed amount',
    'bca-personal.csv',
    /,250418\.00,CR/,
    ',250419.00,CR',
    /Line 7: the totals disagree/,
  ],
  [
    'a missing row',
    'bri.csv',
    /^"4",.*\r\n/m,
    '',
    /Line 5: .*the opening balance/,
  ],
  [
    'a missing last row',
    'bca-business.csv',
    /^"PEND".*\r\n/m,
    '',
    /the closing balance/,
  ],
  [
    'a wrong total',
    'bca-personal.csv',
    /1486118/,
    '1486119',
    /credits as 1,486,119\.00, but its rows make it 1,486,118\.00/,
  ],
  ['a wrong count', 'bca-business.csv', /"6"/, '"7"', /number of credits/],
  [
    'a broken balance',
    'mandiri-semicolon.csv',
    /;50129\.00/,
    ';60129.00',
    /Line 5: the totals disagree/,
  ],
  [
    'dates that could be either way round',
    'bri.csv',
    /2027-(\d\d)-(\d\d)/g,
    '$1/$2/2027',
    /Line 2: .*cannot be told from its month/,
  ],
  ['a rounded amount', 'bni.csv', /75,106\.00/, '7.51E+04', /not an amount/],
  [
    'an emptied amount',
    'mandiri-semicolon.csv',
    /;200163\.00/,
    ';',
    /Line 2: the row has no amount/,
  ],
  ['dollars', 'mandiri-semicolon.csv', /IDR/g, 'USD', /not in rupiah/],
  [
    'a month-first date',
    'bni.csv',
    /^"05\/01\/27 23/m,
    '"01/13/27 23',
    /Line 5: .*day first/,
  ],
  [
    'a rounded account number',
    'bri.csv',
    /000001004417503/g,
    '1.00442E+09',
    /whole account number/,
  ],
  [
    'an unreadable amount',
    'bni.csv',
    /75,106\.00/,
    '75.10,600',
    /Line 4: "75.10,600" is not an amount/,
  ],
  [
    'other headings',
    'bni.csv',
    /Credit/,
    'Harga',
    /not a statement in a known layout/,
  ],
])('%s is refused with the cause', async (_, name, from, to, cause) => {
  await expect(read(edited(name, from, to))).rejects.toThrow(cause);
});
