import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { STANDARD_CATEGORIES } from '../../db/standardCategories';
import { planChanges } from './planChanges';
import { readPriceList } from './readPriceList';
import { writePriceList } from './writePriceList';

const PIECES = [...'=+-@\'";,| \t7é＝', 'a', 'Total', 'SUM(A1)', '1E5', '007'];
const text = fc
  .array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 6 })
  .map((pieces) => pieces.join('').replace(/\s+/g, ' ').trim())
  .filter((line) => line !== '' && line !== '-');

const product = fc
  .record(
    {
      code: fc.constantFrom('S10', '007', '1E5', 'a.b-c', 'TOTAL', 'kode'),
      categoryCode: fc.constantFrom('data', 'call_sms', 'bills'),
      operator: fc.constantFrom(null, 'XL', 'Mobile Legends', '=Game'),
      group: fc.option(text),
      name: fc.oneof(text, fc.constant('Produk')),
      description: fc.oneof(fc.constant(''), text),
      cost: fc.integer({ min: 0, max: 5000 }),
      basePrice: fc.integer({ min: 5000, max: 100_000_000 }),
      inStock: fc.boolean(),
      rpIncludesFee: fc.constantFrom(null, true, false),
      active: fc.boolean(),
      destinationKind: fc.constantFrom(null, 'serial'),
      destinationPattern: fc.constantFrom(null, '^\\d{10,20}$', '@[a-z"]+'),
      zonePattern: fc.constantFrom(null, '\\d{4,5}'),
      closedHours: fc.constantFrom(null, { from: '23:30', until: '00:30' }),
      callPackage: fc.constantFrom(null, {
        sameNetworkMinutes: 0,
        allNetworkMinutes: 30,
        smsCount: 1000,
        validityDays: 7,
      }),
    },
    { noNullPrototype: true }
  )
  .map((fields) => ({
    ...fields,
    inquiryCode: fields.categoryCode === 'bills' ? 'CEK1' : null,
  }));
const RUNS = { seed: 7, numRuns: 500 };

it('exports a list that reads back unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(product, async (original) => {
      const list = await readPriceList(Buffer.from(writePriceList([original])));
      const { listed } = planChanges(list, {
        categories: STANDARD_CATEGORIES,
        products: [],
      });
      expect(listed.map((row) => row.product)).toEqual([original]);
    }),
    RUNS
  );
});

it('exports no cell that a spreadsheet would run, split at commas or at semicolons', () => {
  fc.assert(
    fc.property(product, (original) => {
      const file = writePriceList([original]);
      const cells = [...parse(file, { bom: true }).flat(), ...file.split(';')];
      expect(cells.filter((cell) => /^[\s"]*[=+\-@＝]/.test(cell))).toEqual([]);
    }),
    RUNS
  );
});
