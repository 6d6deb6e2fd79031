import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { planOf } from './testing/planOf';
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
      cost: fc.integer({ min: 1, max: 5000 }),
      basePrice: fc.integer({ min: 5000, max: 100_000_000 }),
      inStock: fc.boolean(),
      followsMarkup: fc.boolean(),
      supplierCode: fc.constantFrom(null, 'S10', '0012'),
      openAmount: fc.constantFrom(null, { min: 500, max: 900, step: 100 }),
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
  .map(
    ({ supplierCode, cost, inStock, closedHours, rpIncludesFee, ...rest }) => {
      const isBiller = rest.categoryCode === 'bills';
      return {
        product: {
          ...rest,
          ownMarkup: null,
          ...(isBiller && { openAmount: null }),
        },
        offer: supplierCode && {
          supplierCode,
          inStock,
          closedHours,
          rpIncludesFee,
          cost: isBiller ? -cost : cost,
          inquiryCode: isBiller ? 'CEK1' : null,
        },
      };
    }
  );
const RUNS = { seed: 7, numRuns: 500 };

it('exports a list that reads back unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(product, async (original) => {
      const { listed } = await planOf(writePriceList([original]));
      expect(listed).toMatchObject([{ entry: original }]);
    }),
    RUNS
  );
});

it('exports no cell that a spreadsheet would run, split at commas or at semicolons', () => {
  fc.assert(
    fc.property(product, (original) => {
      const file = writePriceList([original]);
      const cells = [...parse(file, { bom: true }).flat(), ...file.split(';')];
      expect(
        cells.filter(
          (cell) => /^[\s"]*[=+\-@＝]/.test(cell) && !/^-\d+$/.test(cell)
        )
      ).toEqual([]);
    }),
    RUNS
  );
});
