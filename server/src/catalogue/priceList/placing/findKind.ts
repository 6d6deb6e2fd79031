import { anyOf, CARDS, GAMES, nameIn, WALLETS } from './brands';
import { mobileOperator } from './mobileOperators';
import { WORDS } from './readShelf';
import type { Shelf } from './readShelf';

const VOLUME = /\d ?(?:gb|mb)\b/;
const TALK = /\d ?(?:menit|mnt|min|sms)\b/;
const FACE_VALUE = /\d ?(?:000|rb|ribu|k|jt|juta)\b/;
const TOKEN = anyOf('token (?:pln|listrik)|(?:pln|listrik) (?:token|prabayar)');

/** A game's voucher, or one that is named after the data, is only a bonus. */
function isNamedAVoucher(name: string): boolean {
  const [opening = ''] = name.split(VOLUME);
  return (
    WORDS.voucher.test(opening) &&
    !nameIn(GAMES, opening) &&
    !WORDS.game.test(opening)
  );
}

function mobileKind(shelf: Shelf, name: string): string | undefined {
  const hasVolume = VOLUME.test(name);
  if (shelf.isActivation || /^(?:act|aktivasi|cetak) /.test(name))
    return 'voucher_activation';
  if (shelf.isVoucher || isNamedAVoucher(name)) {
    // A voucher of airtime is neither credit nor data.
    return hasVolume ||
      shelf.isData ||
      !(shelf.isCredit || WORDS.credit.test(name))
      ? 'internet_voucher'
      : undefined;
  }
  if (shelf.isCalls && !(shelf.isData && hasVolume)) return 'call_sms';
  const [beforeBonus = ''] = name.split(/\bbonus\b/);
  const isCreditWithBonus =
    shelf.isCredit &&
    !shelf.isData &&
    beforeBonus !== name &&
    !VOLUME.test(beforeBonus) &&
    FACE_VALUE.test(beforeBonus);
  if (isCreditWithBonus) return 'credit';
  if (hasVolume) return 'data';
  const isTalk = TALK.test(name) || WORDS.calls.test(name);
  if (shelf.isData && !WORDS.credit.test(shelf.broad)) return 'data';
  if (isTalk) return 'call_sms';
  if (WORDS.data.test(name)) return 'data';
  if (WORDS.extension.test(name) && !FACE_VALUE.test(name)) return undefined;
  if (shelf.isTransfer || WORDS.transfer.test(name)) return 'credit_transfer';
  if (shelf.isData)
    return shelf.broad === 'pulsa' || !FACE_VALUE.test(name)
      ? 'data'
      : undefined;
  return shelf.isCredit || /^pulsa /.test(name) ? 'credit' : undefined;
}

/**
 * The standard category that a row's words plainly give. The brand outranks the
 * list's category, since suppliers file wallets with cards and games with anything.
 */
export function findKind(
  shelf: Shelf,
  name: string,
  code: string
): string | undefined {
  if (shelf.isBill) return 'bills';
  if (shelf.operators.length > 0 && (!shelf.isForeign || VOLUME.test(name)))
    return mobileKind(shelf, name);
  if (shelf.card) return 'e_money';
  const isVoucher = shelf.isVoucher || WORDS.voucher.test(name);
  if (shelf.wallet && !shelf.isActivation && !VOLUME.test(name))
    return isVoucher ? undefined : 'e_wallet';
  if (shelf.game && !shelf.isData) return 'game_voucher';
  if (shelf.isElectricity) return 'electricity_token';
  if (shelf.isGame && !shelf.isData) return 'game_voucher';
  if (shelf.isForeign) return undefined;

  if (mobileOperator([], name, shelf.all)) return mobileKind(shelf, name);
  if (nameIn(CARDS, name)) return 'e_money';
  const isMoney = shelf.isMoney || shelf.isOpenAmount || WORDS.money.test(name);
  if (isMoney && !isVoucher && nameIn(WALLETS, name)) return 'e_wallet';
  if (TOKEN.test(name) || (/^token /.test(name) && /^pln/i.test(code)))
    return 'electricity_token';
  if (!VOLUME.test(name) && nameIn(GAMES, name)) return 'game_voucher';
  const isMobile =
    shelf.isCredit || shelf.isData || shelf.isCalls || shelf.isActivation;
  return isMobile ? mobileKind(shelf, name) : undefined;
}
