import type { Row } from '../../../db/tables';
import type { ListedRow } from '../readRow';
import { anyOf, GAMES, nameIn } from './brands';
import { walletOf } from './findOperator';
import { zoneOf } from './impliedFields';
import { WORDS } from './readShelf';
import type { Shelf } from './readShelf';

export type Lookup = Omit<Row<'lookups'>, 'supplierId'>;

const ASKS =
  /^(?:cek|check|inq|inquiry|lihat)\b|\b(?:cek|check) (?:nama|user ?name|nick ?name|id|akun|tagihan)\b/;
const OWNER = anyOf('nama|name|pemilik|pengguna|user ?name|nick ?name|akun|id');
const NAME_CHECK_COST_MAX = 500;

/** Such a row asks the supplier something, and delivers nothing. */
export function isQuestion(name: string): boolean {
  return ASKS.test(name);
}

/** What a name check tells the owner of, where that is certain. */
export function lookupOf(
  row: ListedRow,
  shelf: Shelf,
  name: string
): Lookup | null {
  const { code, supplierCode, cost, inStock } = row.values;
  const isUsable = inStock !== false && (cost ?? 0) <= NAME_CHECK_COST_MAX;
  if (!isUsable || !OWNER.test(name) || shelf.isBill || WORDS.bill.test(name))
    return null;
  const lookup = (categoryCode: string, operator: string | null) => ({
    categoryCode,
    operator,
    supplierCode: supplierCode ?? code,
  });
  const wallet = walletOf(shelf, name);
  if (wallet) return lookup('e_wallet', wallet);
  const game = shelf.game ?? nameIn(GAMES, name);
  // A look-up carries no zone.
  if (game) return zoneOf(row, game) ? null : lookup('game_voucher', game);
  const isMeter = shelf.isElectricity || WORDS.electricity.test(name);
  return isMeter ? lookup('electricity_token', null) : null;
}

/** How suppliers turn a payment's code into its inquiry's. */
const PAIRINGS: [payment: RegExp, inquiry: string][] = [
  [/^(?:BAYAR|BYR|PAY)/, 'CEK'],
  [/^(?:BAYAR|BYR|PAY)/, 'INQ'],
  [/^B/, 'C'],
  [/B$/, 'C'],
];

/** `inquiries` holds the codes of the list's bill inquiries, by their upper case. */
export function pairedInquiry(
  code: string,
  inquiries: Map<string, string>
): string | undefined {
  const key = code.toUpperCase();
  const found = PAIRINGS.flatMap(
    ([payment, inquiry]) =>
      (payment.test(key) && inquiries.get(key.replace(payment, inquiry))) || []
  );
  return found.length === 1 ? found[0] : undefined;
}
