import { DAY_MS, formatRupiah } from '@topup/contract';
import { Command } from 'commander';
import { readBooks } from '../server/src/books/readBooks';
import type { Books, Figures } from '../server/src/books/readBooks';
import { readFunds } from '../server/src/books/readFunds';
import type { Funds } from '../server/src/books/readFunds';
import { SetupError } from '../server/src/util/errors';
import { jakartaDate, later, parseJakartaDay } from '../server/src/util/time';
import { withDatabase } from './environment';

interface Options {
  from?: string;
  to?: string;
  json?: true;
}

const rupiah = (amount: number) => formatRupiah(amount, 'en');

function readDay(option: string, typed: string): Date {
  const day = parseJakartaDay(typed);
  if (day) return day;
  throw new SetupError(
    `${option} must be a day, year first, such as 2027-01-31. "${typed}" is not.`
  );
}

function describe(books: Books & Funds): string[] {
  const cells = (name: string, { orders, sales, cost, margin }: Figures) => [
    name,
    String(orders),
    ...[sales, cost, margin].map(rupiah),
  ];
  const rows = [
    ['Category', 'Orders', 'Sales', 'Cost', 'Margin'],
    ...books.categories.map((category) => cells(category.name, category)),
    cells('Total', books),
  ];
  const aligned = (cell: string, column: number) => {
    const width = Math.max(...rows.map((row) => row[column]?.length ?? 0));
    return column === 0 ? cell.padEnd(width) : cell.padStart(width);
  };
  return [
    ...rows.map((row) => row.map(aligned).join('  ')),
    '',
    `Orders at their listed cost, since the supplier gave none: ${books.ordersAtListedCost}`,
    `Beside the margin: ${rupiah(books.inquiryFees)} in inquiry fees, ${rupiah(books.deliveredTwice)} in orders delivered twice, ${rupiah(books.writtenOff)} in debts written off`,
    `Money in: ${rupiah(books.moneyIn.total)}`,
    `Owed to users now: ${rupiah(books.owedToUsers.total)}`,
  ];
}

export const booksCommand = new Command('books')
  .description(
    'print sales, their true cost and the margin, by days in Jakarta'
  )
  .option(
    '--from <day>',
    'the first day, such as 2027-01-01 (default: the last day)'
  )
  .option('--to <day>', 'the last day (default: today)')
  .option('--json', 'print JSON')
  .action(async (options: Options) => {
    const last = readDay('--to', options.to ?? jakartaDate(new Date()));
    const first = options.from ? readDay('--from', options.from) : last;
    const [from, to] = [jakartaDate(first), jakartaDate(last)];
    if (first > last) {
      throw new SetupError(`The first day, ${from}, is after the last, ${to}.`);
    }
    const period = { from: first, to: later(last, DAY_MS) };
    const books = await withDatabase(async (db) => ({
      ...(await readBooks(db, period)),
      ...(await readFunds(db, period)),
    }));
    console.log(
      options.json
        ? JSON.stringify({ from, to, ...books }, null, 2)
        : [from === to ? from : `${from} to ${to}`, ...describe(books)].join(
            '\n'
          )
    );
  });
