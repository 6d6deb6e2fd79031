import type { Row } from '../../../db/tables';
import { standardOperator } from '../vocabulary';
import { anyOf, BILLERS, CARDS, GAMES, nameIn, WALLETS } from './brands';
import { mobileOperator } from './mobileOperators';
import { WORDS } from './readShelf';
import type { Shelf } from './readShelf';

const DRIVER = anyOf('driver|pengemudi|mitra');
const GAME_FILLER =
  /\b(?:tpg|top ?up|games?|vcr|voucher|diamonds?|digital)\b/gi;

export function isMobile({
  code,
  detectsOperator,
}: Row<'categories'>): boolean {
  return detectsOperator || code === 'voucher_activation';
}

/** A driver's balance is not the passenger's, though both go by phone number. */
export function walletOf(shelf: Shelf, name: string): string | undefined {
  const named = nameIn(WALLETS, name);
  const wallet = shelf.wallet ?? named;
  // Grab's balance is kept in OVO, and lists name both.
  if (named && named !== wallet && ![named, wallet].includes('Grab'))
    return undefined;
  const isDriver = wallet !== 'inDrive' && DRIVER.test(`${shelf.all} ${name}`);
  return wallet && isDriver ? `${wallet} Driver` : wallet;
}

/** Null where the category needs none, and undefined where it needs one that cannot be told. */
export function findOperator(
  category: Row<'categories'>,
  shelf: Shelf,
  name: string
): string | null | undefined {
  if (isMobile(category))
    return mobileOperator(shelf.operators, name, shelf.all);
  const { operator } = shelf.labels;
  const written = operator ? standardOperator(operator) : undefined;
  switch (category.code) {
    case 'e_wallet': {
      const isUnknownBrand = !shelf.wallet && !WORDS.money.test(shelf.narrow);
      return walletOf(shelf, name) ?? (isUnknownBrand ? written : undefined);
    }
    case 'e_money':
      return shelf.card ?? nameIn(CARDS, name) ?? written;
    case 'game_voucher': {
      const title = shelf.brand || (shelf.labels.category ? '' : shelf.heading);
      const bare = title.replace(GAME_FILLER, '').replace(/\s+/g, ' ').trim();
      return (
        shelf.game ??
        written ??
        nameIn(GAMES, name) ??
        (bare.slice(0, 60) || undefined)
      );
    }
    case 'electricity_token':
      return written === 'PLN' ? written : null;
    case 'bills':
      return (
        nameIn(BILLERS, name, shelf.narrow, shelf.isMixed ? '' : shelf.broad) ??
        written ??
        null
      );
    default:
      return written ?? null;
  }
}
