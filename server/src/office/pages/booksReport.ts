import { DAY_MS } from '@topup/contract';
import type { Rupiah } from '@topup/contract';
import { readBooks } from '../../books/readBooks';
import type { Books } from '../../books/readBooks';
import { readFunds } from '../../books/readFunds';
import type { Funds } from '../../books/readFunds';
import { StaffProblem } from '../../util/errors';
import { jakartaDate, later, parseJakartaDay } from '../../util/time';
import type { Visit } from '../page';
import { BOOK_STRINGS } from '../strings/books';
import { methodName } from '../view/format';
import { byCategory } from './bookParts';
import type { NamedFigures } from './bookParts';

export interface Breakdown {
  heading: string;
  column: string;
  rows: NamedFigures[];
}

export interface AmountList {
  heading: string;
  lines: [name: string, amount: Rupiah | null][];
}

/** This month's by default. Both days are included. */
export function readDays({ query, now }: Visit) {
  const last = parseJakartaDay(query.to || jakartaDate(now()));
  const first =
    last &&
    parseJakartaDay(query.from || `${jakartaDate(last).slice(0, -2)}01`);
  if (!first || !last) {
    throw new StaffProblem({
      en: BOOK_STRINGS.en.badDate,
      id: BOOK_STRINGS.id.badDate,
    });
  }
  if (first > last) {
    throw new StaffProblem({
      en: 'The first day is after the last.',
      id: 'Tanggal awal melewati tanggal akhir.',
    });
  }
  return {
    days: { from: jakartaDate(first), to: jakartaDate(last) },
    period: { from: first, to: later(last, DAY_MS) },
  };
}

function amountLists(visit: Visit, books: Books, funds: Funds): AmountList[] {
  const words = BOOK_STRINGS[visit.language];
  const { moneyIn, owedToUsers: owed } = funds;
  return [
    {
      heading: words.beside,
      lines: [
        [words.inquiryFees, books.inquiryFees],
        [words.deliveredTwice, books.deliveredTwice],
        [words.writtenOff, books.writtenOff],
        [words.adjustments, funds.adjustments],
      ],
    },
    {
      heading: words.moneyIn,
      lines: [
        ...moneyIn.methods.map(({ method, amount }): [string, Rupiah] => [
          methodName(visit, method),
          amount,
        ]),
        [words.total, moneyIn.total],
        [words.notCredited, moneyIn.notCredited],
      ],
    },
    {
      heading: words.owedNow,
      lines: [
        [words.balances, owed.balances],
        [words.pendingOrders, owed.pendingOrders],
        [words.unpaidPayouts, owed.unpaidPayouts],
        [words.total, owed.total],
      ],
    },
    { heading: words.owedByUsers, lines: [[words.debts, funds.owedByUsers]] },
    {
      heading: words.supplierBalances,
      lines: funds.supplierBalances.map(({ name, balance }) => [name, balance]),
    },
  ];
}

/** All that the page and its CSV both show. */
export async function readReport(visit: Visit) {
  const words = BOOK_STRINGS[visit.language];
  const { days, period } = readDays(visit);
  const books = await readBooks(visit.db, period);
  const breakdowns: Breakdown[] = [
    {
      heading: words.byCategory,
      column: words.category,
      rows: await byCategory(visit, books),
    },
    {
      heading: words.bySupplier,
      column: words.supplier,
      rows: books.suppliers,
    },
    {
      heading: words.byDay,
      column: words.day,
      rows: books.days.map((row) => ({ ...row, name: row.day })),
    },
  ];
  const lists = amountLists(visit, books, await readFunds(visit.db, period));
  return { days, books, breakdowns, lists };
}
