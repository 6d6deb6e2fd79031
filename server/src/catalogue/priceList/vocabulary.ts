import { cleanPasted, MOBILE_OPERATORS } from '@topup/contract';
import type { Row } from '../../db/tables';

/** What is left of a word once case, spacing and punctuation are set aside. */
export function wordKey(text: string): string {
  if (/^[a-z\d]*$/.test(text)) return text;
  return cleanPasted(text)
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Lists repeat their words on every row. */
export function remembering<Result>(read: (text: string) => Result) {
  const results = new Map<string, Result>();
  return (text: string): Result => {
    if (!results.has(text)) results.set(text, read(text));
    return results.get(text) as Result;
  };
}

/** Maps every spelling, given as a comma-separated run, to its meaning. */
export function spellings<Meaning>(
  entries: [meaning: Meaning, spellings: string][]
): Map<string, Meaning> {
  return new Map(
    entries.flatMap(([meaning, words]) =>
      words.split(',').map((word) => [wordKey(word), meaning] as const)
    )
  );
}

const CATEGORY_SPELLINGS: Record<string, string> = {
  data: 'paket data, paket internet, internet, kuota, data package',
  credit: 'pulsa, pulsa reguler, airtime, phone credit',
  credit_transfer: 'pulsa transfer, transfer pulsa',
  internet_voucher: 'voucher internet, voucher data, voucher kuota',
  voucher_activation: 'aktivasi voucher, aktivasi perdana, aktivasi',
  electricity_token: 'token listrik, token pln, pln prabayar, electricity',
  call_sms:
    'telepon sms, telepon dan sms, telpon sms, nelpon sms, paket telepon, paket nelpon, paket sms, paket sms telpon, call and sms',
  e_wallet: 'dompet digital, saldo e-wallet',
  e_money: 'uang elektronik, e-toll',
  game_voucher:
    'voucher game, voucher games, game, games, game online, top up game, top up games',
  bills: 'tagihan, ppob, pascabayar, bill',
};

/** Finds a category by its code, or by its name in either language. */
export function categoryFinder(categories: readonly Row<'categories'>[]) {
  // Later entries win, so a code outranks a name, and a name outranks a nickname.
  const codes = spellings(
    categories.flatMap(({ code }): [string, string][] =>
      Object.hasOwn(CATEGORY_SPELLINGS, code)
        ? [[code, CATEGORY_SPELLINGS[code] ?? '']]
        : []
    )
  );
  for (const { code, name, translations } of categories) {
    for (const text of [{ name }, ...Object.values(translations)]) {
      codes.set(wordKey(text.name), code);
    }
  }
  for (const { code } of categories) codes.set(wordKey(code), code);
  return remembering((typed) => {
    const code = codes.get(wordKey(typed));
    return categories.find((category) => category.code === code);
  });
}

const OTHER_OPERATORS =
  'DANA,OVO,GoPay,ShopeePay,LinkAja,PLN,BPJS,PDAM,Telkom,Multifinance';

const OPERATORS = spellings([
  ...[...MOBILE_OPERATORS, ...OTHER_OPERATORS.split(',')].map(
    (name): [string, string] => [name, name]
  ),
  ['Telkomsel', 'tsel, simpati, kartu as'],
  ['Indosat', 'isat, im3, im3 ooredoo, indosat im3, indosat ooredoo'],
  ['XL', 'xl axiata'],
  ['Tri', 'three, 3, 3 (tri), tri (3)'],
  ['Smartfren', 'smart, smartfrend'],
  ['Postpaid mobile', 'postpaid mobile, hp pascabayar'],
]);

/** The app matches a number's prefix to the operator's exact name. */
export function standardOperator(typed: string): string {
  return OPERATORS.get(wordKey(typed)) ?? typed;
}

const YES_OR_NO = spellings([
  [
    true,
    'yes, y, true, 1, on, ya, iya, benar, ada, tersedia, ready, available, in stock, open, buka, normal, lancar, aktif, active, ok, unlimited, tak terbatas, online',
  ],
  [
    false,
    'no, n, false, 0, off, tidak, tdk, salah, tidak ada, kosong, habis, stok habis, stok kosong, gangguan, tidak tersedia, unavailable, out of stock, sold out, close, closed, tutup, nonaktif, tidak aktif, inactive, non active, not active, empty, offline, maintenance, gangguan sementara, cut off',
  ],
]);

export function yesOrNo(typed: string): boolean | undefined {
  // Without its sign, "-1" would read as yes.
  return /^-\d/.test(typed) ? undefined : YES_OR_NO.get(wordKey(typed));
}
