import { hash } from 'node:crypto';
import { DAY_MS } from '@topup/contract';
import { whyNotDeposit } from '../banks/statements/creditRow';
import type { CreditRow, Statement } from '../banks/statements/creditRow';
import { inSlices } from '../sheets/inSlices';
import { storable } from '../util/storable';
import type { PaidTime, Sighting } from './sighting';

const TEXT_MAX_LENGTH = 200;

function paidTime({ day, time, paidOn }: CreditRow, now: Date): PaidTime {
  if (time && (paidOn ?? day) === day) {
    const at = new Date(`${day}T${time}+07:00`);
    return { paidFrom: at, paidUntil: at, isDayOnly: false, isBooking: true };
  }
  const paidFrom = new Date(`${paidOn ?? day}T00:00+07:00`);
  // It had been paid by the time that it was first seen.
  const untilMs = Math.min(+paidFrom + DAY_MS - 1, +now);
  const paidUntil = new Date(Math.max(untilMs, +paidFrom));
  return { paidFrom, paidUntil, isDayOnly: true, isBooking: !paidOn };
}

/** What saving a file again cannot change: a spreadsheet drops seconds, zeros and spaces. */
function identityOf({ account, day, time, paidOn, sen, text, id }: CreditRow) {
  const letters = text.toUpperCase().replace(/[^A-Z]/g, '');
  const digits = text.replace(/[^1-9]/g, '');
  const parts = [account, day ?? paidOn, time?.slice(0, 5), sen, id];
  return [...parts, letters, digits].join();
}

export type RowSource = 'statement' | 'snap';

export async function rowSightings(
  { method, layout, credits }: Statement,
  source: RowSource,
  now: Date
) {
  const leftOut = { pending: 0, notDeposit: 0 };
  const sightings: Sighting[] = [];
  // Identical rows are separate payments.
  const occurrences = new Map<string, number>();
  await inSlices(credits, (row) => {
    if (whyNotDeposit(row)) leftOut.notDeposit += 1;
    else if (!row.day && !row.paidOn) leftOut.pending += 1;
    else {
      const kind = row.day ? source : 'pending_row';
      const identity = hash(
        'sha1',
        [kind, method, layout, identityOf(row)].join(),
        'base64url'
      );
      const occurrence = (occurrences.get(identity) ?? 0) + 1;
      occurrences.set(identity, occurrence);
      sightings.push({
        source: kind,
        layout,
        key: `${identity}#${occurrence}`,
        method,
        account: row.account,
        amount: row.sen / 100,
        ...paidTime(row, now),
        reference: null,
        payer: storable(row.text, TEXT_MAX_LENGTH),
      });
    }
  });
  return { leftOut, sightings };
}
