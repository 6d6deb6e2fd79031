import type { Rupiah } from '@topup/contract';

/** Dots or commas group thousands, and the other one starts a fraction. */
const WHOLE = String.raw`\d{1,3}(?:(?:\.\d{3})+|(?:,\d{3})+)(?!\d)|\d+`;
const FIGURE = String.raw`(?:(?:Rp|IDR)\.? ?)?(-?(?:${WHOLE}))(?:[.,]\d+)?`;

export const BALANCE_LABEL = String.raw`(?:(?:sisa|last) ?)?(?:saldo|sldo|sld|sal|stok|stock|m-bal|balance|bal|deposit)(?: (?:anda|kamu|akhir|terakhir|sekarang|skrg|tersisa|saat ini|setelah transaksi|adalah))*|sisa`;
export const COST_LABEL = String.raw`(?:harga|hrg|price)(?: (?:beli|modal))?|(?:(?:stok|saldo) )?terpotong`;

const labelled = (label: string) =>
  new RegExp(String.raw`(?<![A-Z])(?:${label})[\s:=.]*${FIGURE}`, 'i');

const BALANCE = labelled(BALANCE_LABEL);
const COST = labelled(COST_LABEL);
const BARE = new RegExp(`^${FIGURE}$`, 'i');

/** The balance before, a charge or a refund, and the balance after. */
export const SUM = new RegExp(
  String.raw`(?<![\d.,])${FIGURE} ?([-+]) ?${FIGURE} ?= ?${FIGURE}`,
  'i'
);

function toRupiah(written: string | undefined): Rupiah | undefined {
  const amount = Number(written?.replace(/[.,]/g, ''));
  return Number.isSafeInteger(amount) ? amount : undefined;
}

export function readFigure(text = ''): Rupiah | undefined {
  return toRupiah(BARE.exec(text)?.[1]);
}

export function readSum(text: string) {
  const [, , sign, change, after] = SUM.exec(text) ?? [];
  return {
    charge: sign === '-' ? toRupiah(change) : undefined,
    after: toRupiah(after),
  };
}

export function readListedPrice(text: string): Rupiah | undefined {
  return toRupiah(COST.exec(text)?.[1]);
}

/** The seller's figures in a message, from which any SN has been taken out. */
export function readFigures(text: string) {
  const { charge, after } = readSum(text);
  return {
    cost: charge ?? readListedPrice(text),
    balance: after ?? toRupiah(BALANCE.exec(text)?.[1]),
  };
}
