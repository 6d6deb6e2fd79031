import { setImmediate as letOthersRun } from 'node:timers/promises';

const SLICE_MS = 1;

/** A long loop that lets the process answer buyers meanwhile. */
export async function inSlices<Item>(
  items: Iterable<Item>,
  work: (item: Item) => void
): Promise<void> {
  let sliceEnd = performance.now() + SLICE_MS;
  for (const item of items) {
    work(item);
    if (performance.now() < sliceEnd) continue;
    await letOthersRun();
    sliceEnd = performance.now() + SLICE_MS;
  }
}

const PIECE_LENGTH = 8192;

/** Runs of a text or its bytes, each short enough to parse within a slice. */
export function* piecesOf<Whole extends { length: number }>(
  whole: Whole,
  cut: (from: number, to: number) => Whole
): Generator<Whole> {
  for (let at = 0; at < whole.length; at += PIECE_LENGTH) {
    yield cut(at, at + PIECE_LENGTH);
  }
}
