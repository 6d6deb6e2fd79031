import { tidyLine } from '@topup/contract';
import { inSlices } from './inSlices';
import { ROWS_MAX } from './limits';
import { FileError, tooManyRows } from './table';
import type { Cell, Table } from './table';

const DEPTH_MAX = 8;
const INHERITED_MAX = 20;

type Entry = [key: string, cell: Cell];

interface Found {
  entries: Entry[];
  title: string;
}

const isNested = (value: unknown): value is object =>
  typeof value === 'object' && value !== null;

function holdsRecords(value: unknown): boolean {
  return (
    isNested(value) &&
    Object.values(value).some((it) => Array.isArray(it) && isNested(it[0]))
  );
}

function cellsOf(record: object): Entry[] {
  return Object.entries(record).flatMap(([key, value]): Entry[] =>
    isNested(value)
      ? []
      : [[key, typeof value === 'string' ? value.toWellFormed() : value]]
  );
}

/** A record inside another takes that one's values too, each as "parent KEY". */
function* recordsIn(
  value: object,
  title: string,
  inherited: Entry[],
  depth: number
): Generator<Found> {
  if (depth > DEPTH_MAX) return;
  const isList = Array.isArray(value);
  // A parent that has no records today is still not one itself.
  const isAmongParents = isList && value.some(holdsRecords);
  for (const [key, child] of Object.entries(value)) {
    if (!isNested(child)) continue;
    const own = Array.isArray(child) ? [] : cellsOf(child);
    const isParent = isAmongParents || holdsRecords(child);
    if (own.length > 1 && !isParent) {
      yield { title, entries: [...own, ...inherited] };
      continue;
    }
    // What wraps the whole answer, such as its status, is not about any record.
    const passedOn = isList
      ? [...own, ...inherited]
          .slice(0, INHERITED_MAX)
          .map(([name, cell]): Entry => [`parent ${name}`, cell])
      : inherited;
    yield* recordsIn(child, isList ? title : key, passedOn, depth + 1);
  }
}

function parse(text: string): object {
  try {
    return JSON.parse(text) as object;
  } catch (error) {
    throw new FileError({
      en: `The file is cut short, or is not sound JSON: ${tidyLine((error as Error).message)}`,
      id: `Berkas terpotong, atau bukan JSON yang sah: ${tidyLine((error as Error).message)}`,
    });
  }
}

/** Finds the records wherever they are wrapped. Their keys are the headings. */
export async function readJson(text: string): Promise<Table[]> {
  const tables: Table[] = [];
  let count = 0;
  let shape = '';
  await inSlices(recordsIn(parse(text), '', [], 0), ({ entries, title }) => {
    if ((count += 1) > ROWS_MAX) throw tooManyRows();
    const place = `Item ${count}`;
    const keys = entries.map(([key]) => key);
    const nextShape = `${title}\n${keys.join('\n')}`;
    if (nextShape !== shape) {
      shape = nextShape;
      const rows = [{ place, cells: keys }];
      tables.push({ name: place, format: 'json', title, rows });
    }
    tables.at(-1)?.rows.push({ place, cells: entries.map(([, cell]) => cell) });
  });
  return tables;
}
