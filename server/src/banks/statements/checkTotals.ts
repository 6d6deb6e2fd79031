import { groupThousands } from '@topup/contract';
import { FileError } from '../../sheets/table';
import { groupBy } from '../../util/groupBy';

/** All figures are in sen. */
export interface Movement {
  place: string;
  account: string;
  credit: number;
  debit: number;
  opening: number | null;
  balance: number | null;
}

export interface Total {
  place: string;
  sen: number;
  count?: number;
}

export type Totals = Partial<
  Record<'opening' | 'credits' | 'debits' | 'closing', Total>
>;

function figure(sen: number): string {
  const [whole, fraction] = (Math.abs(sen) / 100).toFixed(2).split('.');
  return `${sen < 0 ? '-' : ''}${groupThousands(Number(whole), 'en')}.${fraction}`;
}

function disagrees(place: string, what: string, says: string, rows: string) {
  return new FileError(
    `${place}: the totals disagree. The file gives ${what} as ${says}, but its rows make it ${rows}. Export the statement again, and leave it as the bank gives it.`
  );
}

function firstBreak(rows: Movement[], { opening, closing }: Totals) {
  let expected = opening?.sen ?? null;
  const against = (place: string, what: string, sen: number | null) =>
    sen === null || expected === null || sen === expected
      ? undefined
      : disagrees(place, what, figure(sen), figure(expected));
  for (const row of rows) {
    const before = against(row.place, 'the opening balance', row.opening);
    expected ??= row.opening;
    if (expected !== null) expected += row.credit - row.debit;
    const broken = before ?? against(row.place, 'the balance', row.balance);
    if (broken) return broken;
    expected ??= row.balance;
  }
  return closing && against(closing.place, 'the closing balance', closing.sen);
}

function checkSum(what: string, amounts: number[], total?: Total): void {
  if (!total) return;
  const sum = amounts.reduce((all, sen) => all + sen, 0);
  if (sum !== total.sen) {
    throw disagrees(total.place, `the ${what}`, figure(total.sen), figure(sum));
  }
  const count = amounts.filter(Boolean).length;
  if (total.count !== undefined && total.count !== count) {
    const number = `the number of ${what}`;
    throw disagrees(total.place, number, `${total.count}`, `${count}`);
  }
}

/** A row that is missing, added or changed breaks the running balance or a total. */
export function checkTotals(rows: Movement[], totals: Totals): void {
  for (const own of groupBy(rows, ({ account }) => account).values()) {
    const broken = firstBreak(own, totals);
    if (broken && firstBreak(own.toReversed(), totals)) throw broken;
  }
  checkSum(
    'credits',
    rows.map(({ credit }) => credit),
    totals.credits
  );
  checkSum(
    'debits',
    rows.map(({ debit }) => debit),
    totals.debits
  );
}
