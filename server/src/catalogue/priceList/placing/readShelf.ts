import { anyOf, CARDS, GAMES, nameIn, plainWords, WALLETS } from './brands';
import { operatorsIn } from './mobileOperators';

export const WORDS = {
  bill: anyOf(
    'tagihan|pasca ?bayar|pasca|postpaid|ppob|bpjs|pdam|pbb|finance|multifinance|cicilan|angsuran|tv internet|bills?'
  ),
  prepaid: anyOf('pra ?bayar|prepaid|token'),
  openAmount: anyOf(
    'bebas nominal|nominal bebas|open (?:denom|amount)|bebas denom'
  ),
  activation: anyOf(
    'aktivasi|aktifasi|cetak|act|inject|unlock|activation|perdana'
  ),
  starterPack: anyOf('perdana'),
  voucher: anyOf('vouchers?|vcr|vocer|voucer'),
  transfer: anyOf('transfer|tf|bagi pulsa'),
  calls: anyOf(
    'sms|telp|telpon|telepon|telfon|nelpon|nelp|voice|calls?|bicara'
  ),
  data: anyOf('data|kuota|internet|bulk'),
  credit: anyOf('pulsa|reguler|regular|credit|airtime'),
  electricity: anyOf('pln|listrik|electricity'),
  money: anyOf(
    'e ?money|e ?wallet|e ?toll?|dompet|uang elektronik|saldo|top ?up|isi'
  ),
  game: anyOf('games?|tpg|diamonds?'),
  extension: anyOf('masa ?aktif|perpanjang(?:an)?'),
  /** Kinds that no standard category holds. */
  foreign: anyOf(
    'tv|parabola|gas|pertagas|streaming|be?r?langganan|e ?meterai|internasional|international|wifi'
  ),
  /** Categories that hold several kinds, so that their families decide. */
  mixed: anyOf(
    'digital|voucher|lain(?:nya)?|other|umum|ppob|dan|e ?money|etoll'
  ),
};

/** How a list files a row, each as it was written. */
export interface Labels {
  category: string;
  operator: string;
  family: string;
  group: string;
  section: string;
}

export type Shelf = ReturnType<typeof readShelf>;

/** All that the labels tell. Many rows share them, so this is worked out once. */
export function readShelf(labels: Labels) {
  // A title may be left over from far above, so it speaks only where no column does.
  const heading = labels.category || labels.section;
  const brand = labels.operator || labels.family;
  const broad = plainWords(heading);
  const narrow = plainWords(`${labels.operator} ${labels.family}`);
  const all = `${broad} ${narrow} ${plainWords(labels.group)}`.trim();
  const has = (words: RegExp) => words.test(all);
  const operators = [
    labels.operator,
    labels.family,
    labels.category,
    labels.group,
    labels.section,
  ]
    .map((label) => operatorsIn(plainWords(label)))
    .find((named) => named.length > 0);
  // Whichever label names a kind that is not sold is the one to ask about.
  const unsold = [
    labels.category,
    labels.operator,
    labels.family,
    labels.group,
    heading,
  ].find((label) => WORDS.extension.test(plainWords(label)));
  return {
    labels,
    heading,
    brand,
    broad,
    narrow,
    all,
    unsold,
    operators: operators ?? [],
    wallet: nameIn(WALLETS, narrow, broad),
    card: nameIn(CARDS, narrow, broad),
    game: nameIn(GAMES, narrow, broad),
    isMixed: WORDS.mixed.test(broad) || heading.includes('&'),
    isBill:
      WORDS.bill.test(`${broad} ${narrow}`) &&
      !WORDS.prepaid.test(narrow || broad),
    isOpenAmount: has(WORDS.openAmount),
    isActivation: WORDS.activation.test(`${broad} ${narrow}`),
    isVoucher: has(WORDS.voucher),
    isTransfer: has(WORDS.transfer),
    isCalls: has(WORDS.calls),
    isData: has(WORDS.data),
    isCredit: has(WORDS.credit),
    isMoney: has(WORDS.money),
    isForeign:
      WORDS.foreign.test(narrow) ||
      (WORDS.foreign.test(broad) && !WORDS.credit.test(broad)),
    isElectricity:
      WORDS.electricity.test(narrow) ||
      (WORDS.electricity.test(broad) && !(narrow && heading.includes('&'))),
    isGame:
      WORDS.game.test(narrow) ||
      (WORDS.game.test(broad) && !heading.includes('&')),
  };
}
