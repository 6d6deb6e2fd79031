import {
  setImmediate as letOthersRun,
  setTimeout as sleep,
} from 'node:timers/promises';

const SLICE_MS = 1;
const REST_MS = 2;
/** With nothing else to do, the event loop comes round sooner than this. */
const IDLE_TURN_MS = 0.3;

/** A long loop that lets the process answer buyers meanwhile, and rests while there are any. */
export async function inSlices<Item>(
  items: Iterable<Item>,
  work: (item: Item) => void
): Promise<void> {
  let sliceEnd = performance.now() + SLICE_MS;
  for (const item of items) {
    work(item);
    const endedAt = performance.now();
    if (endedAt < sliceEnd) continue;
    await letOthersRun();
    if (performance.now() - endedAt > IDLE_TURN_MS) await sleep(REST_MS);
    sliceEnd = performance.now() + SLICE_MS;
  }
}

const PIECE_LENGTH = 4096;

/** Runs of a text or its bytes, each short enough to parse within a slice. */
export function* piecesOf<Whole extends { length: number }>(
  whole: Whole,
  cut: (from: number, to: number) => Whole
): Generator<Whole> {
  for (let at = 0; at < whole.length; at += PIECE_LENGTH) {
    yield cut(at, at + PIECE_LENGTH);
  }
}
