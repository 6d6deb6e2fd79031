import type { Meddler } from '../../sandbox/src/testing/supplierLink';
import { dice } from './dice';
import type { Verdict, Word } from './model';

/** What passed between the server and the supplier about one order. */
export type Passage = 'sent' | 'arrived' | 'notFound' | Word;

/** Loses and garbles calls to the suppliers, and keeps a log of what got through. */
export function faultyLine(
  seed: string,
  now: () => number,
  results: Map<string, Verdict>
) {
  const line = {
    isMended: false,
    log: [] as [reference: string, Passage][],
    meddlerAt:
      (place: number): Meddler =>
      (call, deliver) =>
        meddle(place, call, deliver),
  };

  async function meddle(
    place: number,
    ...[call, deliver]: Parameters<Meddler>
  ) {
    const { refID = '', product = '', dest, counter, check } = call;
    if (product.startsWith('CEK')) return deliver();
    const note = (passage: Passage) => line.log.push([refID, passage]);
    // Calls overlap, so each one's fate comes from dice of its own.
    const own = dice(
      [seed, product, dest, counter, check, now(), place].join()
    );
    const fate = line.isMended ? 50 : own.below(100);
    if (!check) note('sent');
    if (fate < 8) return undefined;
    if (fate < 14 && !check) {
      note('noStock');
      return `R#${refID} GAGAL. Stok sedang kosong. Saldo 900.000`;
    }
    const reply = await deliver();
    if (!check) note('arrived');
    if (fate >= 80) return fate >= 90 ? undefined : '<h1>502 Bad Gateway</h1>';
    const result = reply.includes('TIDAK ADA')
      ? 'notFound'
      : results.get(refID);
    if (result) note(result);
    return reply;
  }

  return line;
}
