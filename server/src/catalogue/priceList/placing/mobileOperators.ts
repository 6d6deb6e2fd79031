import { nameIn, nameTable } from './brands';

const SPELLINGS = {
  'by.U': 'by ?u',
  'Telkomsel': 'telkomsel|tsel|simpati|kartu as',
  'Indosat': 'indosat(?: ooredoo)?|isat|im3|mentari',
  'XL': 'xl(?: axiata)?',
  'Axis': 'axis',
  'Tri': 'tri|three|(?<=^(?:kuota |pulsa |data )?)3$',
  'Smartfren': 'smartfrend?|smart',
};
const OPERATORS = nameTable(SPELLINGS);
const ANY_OPERATOR = Object.values(SPELLINGS).join('|');
const MENTIONS = new RegExp(`\\b(?:${ANY_OPERATOR})\\b`);
const LEADS = new RegExp(
  `^(?:(?:pulsa|data|kuota|paket|voucher) )*(?:${ANY_OPERATOR})\\b`
);
const AS_WRITTEN = new RegExp(`\\b(?:by\\.u|${ANY_OPERATOR})\\b`, 'gi');

/** Packages that only one operator has. */
const PACKAGES = nameTable({
  Telkomsel: 'digipost?|orbit',
  Axis: 'bronet|aigo|owsem',
  XL: 'hotrod|xtra combo',
  Indosat: 'freedoo?m',
});

/** The two share a network, and suppliers sell one product for both. */
export const XL_AND_AXIS = 'XL/Axis';

export function operatorsIn(words: string): string[] {
  if (!MENTIONS.test(words)) return [];
  const named = OPERATORS.filter(([, its]) => its.test(words)).map(
    ([name]) => name
  );
  // by.U is Telkomsel's, and is often written after it.
  return named.includes('by.U')
    ? named.filter((it) => it !== 'Telkomsel')
    : named;
}

function single(operators: string[]): string | undefined {
  if (operators.join('/') === XL_AND_AXIS) return XL_AND_AXIS;
  return operators.length === 1 ? operators[0] : undefined;
}

/** The one operator of a product with this name, on a shelf that names `shelved`. */
export function mobileOperator(
  shelved: string[],
  name: string,
  shelf: string
): string | undefined {
  const named = operatorsIn(name);
  if (shelved.length === 0) {
    return named.length > 0 ? single(named) : nameIn(PACKAGES, shelf, name);
  }
  const agreed = shelved.filter((it) => named.includes(it));
  if (agreed.length > 0) return single(agreed);
  if (named[0] === 'by.U' && shelved.includes('Telkomsel')) return 'by.U';
  // Later in a name, "XL" may be a size and "IM3" who can be called.
  return named.length > 0 && LEADS.test(name) ? undefined : single(shelved);
}

/** "HEMAT MALAM", of "TELKOMSEL HEMAT MALAM". */
export function withoutOperators(written: string): string {
  return written
    .replace(AS_WRITTEN, ' ')
    .replace(/\(\s*\)/g, '')
    .replace(/\s+/g, ' ')
    .replace(/^[\s&/,-]+|[\s&/,-]+$/g, '');
}
