import { Buffer } from 'node:buffer';
import fc from 'fast-check';
import { receiptStrings } from '../../../strings/receipt';
import { decodeEscPos } from '../../../testing/decodeEscPos';
import { billSale, sale, tokenSale } from '../../../testing/sales';
import { toEscPos } from '../../../utils/escPos';
import { layOutSlip } from './layOutSlip';
import { buildReceipt } from './receiptModel';
import { receiptSlip } from './receiptSlip';

const bytesOf = (text) => Buffer.from(btoa(text), 'base64');

function print(transaction, width, { language = 'id', ...context } = {}) {
  const receipt = buildReceipt(transaction, {
    shop: { shopName: 'Konter Bu Sri', receiptFooter: '' },
    language,
    words: receiptStrings[language],
    ...context,
  });
  return decodeEscPos(
    bytesOf(toEscPos(layOutSlip(receiptSlip(receipt), width)))
  );
}

const isRule = ({ text, align }) => align === 'left' && /^-{32,}$/.test(text);

/** The lines of the third section, below its label. */
function serialOf({ lines }) {
  const [, start, end] = lines.flatMap((line, at) => (isRule(line) ? at : []));
  return lines.slice(start + 2, end);
}

const texts = (lines) => lines.map(({ text }) => text);

test.each([
  ['opening the cash drawer', '\x1bp\x00\x19\xfa', 'Unknown command'],
  ['a byte outside ASCII', 'Caf\xe9\n', 'Unknown command'],
  ['triple size', '\x1d!\x22', 'Unknown argument'],
  ['half a command', '\x1bE', 'cut short'],
  ['alignment after text', 'A\x1ba\x01\n', 'middle of a line'],
  ['a line that is not ended', 'Total', 'never printed'],
  ['two cuts', '\x1dV\x01\x1dV\x01', 'second cut'],
])('the decoder refuses %s', (_what, text, reason) => {
  expect(() => decodeEscPos(bytesOf(text))).toThrow(reason);
});

test.each([
  [58, false, ['0234 5678 9012 3456 7890']],
  [58, true, ['0234 5678 9012', '3456 7890']],
  [80, false, ['0234 5678 9012 3456 7890']],
  [80, true, ['0234 5678 9012 3456 7890']],
])('on %i mm with "SN large" %s, a token is %j', (width, isSnLarge, groups) => {
  const paper = print(tokenSale(), width, { isSnLarge });
  const size = isSnLarge ? 2 : 1;
  expect(serialOf(paper)).toMatchObject(
    groups.map((text) => ({ text, align: 'centre', width: size, height: size }))
  );
  expect(texts(paper.lines.filter(({ height }) => height > 1))).toEqual(
    isSnLarge ? groups : []
  );
  expect(paper.fedBeforeCut).toBe(4);
});

describe.each([
  [58, 32],
  [80, 48],
])('on %i mm', (width, columns) => {
  test('a bill fills the line', () => {
    expect(texts(print(billSale(), width).lines)).toContain(
      `Total bayar${'Rp90.000'.padStart(columns - 11)}`
    );
  });

  test('a name can not carry a command', () => {
    const shopName = 'Toko\x1b@\x1dV\x01\x1bp\x00\x19\x1d!\x11\x10\x14 Sri';
    const shop = { shopName, receiptFooter: '' };
    expect(print(sale(), width, { shop }).lines[0]).toMatchObject({
      text: 'Toko@Vp! Sri',
      width: 1,
    });
  });

  const anyText = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 80, size: 'max' }),
    fc.string({ unit: 'binary-ascii', maxLength: 160, size: 'max' }),
    fc.lorem({ maxCount: 20 }),
    fc.constantFrom('\x1d!\x11BESAR', 'A\x1dV\x01', '\uff1b\u241b\u001b@')
  );
  const anyContext = fc.record({
    shop: fc.record({ shopName: anyText, receiptFooter: anyText }),
    destinationLabel: anyText,
    notice: anyText,
    packageSummary: anyText,
    isSnLarge: fc.boolean(),
    language: fc.constantFrom('en', 'id'),
  });
  const anyDetails = fc.record({
    productName: anyText,
    destination: anyText,
    meter: fc.record({ name: anyText, tariff: anyText }),
    sellPrice: fc.integer({ min: 0, max: 100_000_000 }),
  });

  function forAnyReceipt(anySerial, check) {
    fc.assert(
      fc.property(anyDetails, anySerial, anyContext, (details, sn, context) => {
        const paper = print(sale({ ...details, ...sn }), width, context);
        const serial = serialOf(paper);
        expect(paper.lines.filter((line) => line.columns > columns)).toEqual(
          []
        );
        expect(paper.lines.filter((line) => line.width > 1)).toEqual(
          context.isSnLarge ? serial : []
        );
        check(texts(serial), sn);
      }),
      { seed: width, numRuns: 150 }
    );
  }

  test('no line overflows, and every character of an SN is printed', () => {
    const sn = fc.stringMatching(/^(\d{1,60}|[!-~][ -~]{0,120})$/, {
      size: 'max',
    });
    forAnyReceipt(fc.record({ sn }), (lines, sold) =>
      expect(lines.join('').replace(/ /g, '')).toBe(sold.sn.replace(/ /g, ''))
    );
  });

  test('a token is never split inside a group', () => {
    const token = fc.stringMatching(/^\d{20}$/);
    forAnyReceipt(fc.record({ token }), (lines, sold) =>
      expect(lines.join(' ').split(' ')).toEqual(sold.token.match(/\d{4}/g))
    );
  });
});
