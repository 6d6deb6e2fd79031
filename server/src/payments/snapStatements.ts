import { BANK_NAMES, DAY_MS, HOUR_MS, MINUTE_MS } from '@topup/contract';
import { raiseAlert } from '../alerts/raiseAlert';
import { accountKey } from '../banks/accountKey';
import { SnapFault } from '../banks/snap/connection';
import type { SnapBank } from '../banks/snap/snapBank';
import { addDays } from '../banks/statements/cells';
import type { DbAndClock } from '../db/database';
import { jakartaDate, later } from '../util/time';
import { importStatement } from './importStatement';
import { noteFault, noteHeard, unpaidDeposits } from './sources';

const BUSY_EVERY_MS = MINUTE_MS / 2;
const IDLE_EVERY_MS = 15 * MINUTE_MS;
/** A row can show some time after its payment. */
const LINGER_MS = HOUR_MS;
const BACK_MAX_MS = 30 * DAY_MS;

async function pollAccount(
  parts: DbAndClock,
  bank: SnapBank,
  accountNumber: string,
  everyMs: number
): Promise<'read' | 'not_due'> {
  const { db, now } = parts;
  const method = bank.settings.bank;
  const account = accountKey(accountNumber);
  const startedAt = now();
  const own = db
    .updateTable('bankAccounts')
    .where((eb) => eb.and({ method, account }));
  const claimed = await own
    .set({ polledAt: startedAt })
    .where((eb) =>
      eb.or([
        eb('polledAt', 'is', null),
        eb('polledAt', '<=', later(startedAt, -everyMs)),
      ])
    )
    .returning('readUntil')
    .executeTakeFirst();
  if (!claimed) return 'not_due';

  // Rows have no id, so only whole days tell identical ones apart. The day
  // before is read again for what the bank adds as it closes.
  const fromMs = +(claimed.readUntil ?? startedAt) - DAY_MS;
  const first = jakartaDate(
    new Date(Math.max(fromMs, +startedAt - BACK_MAX_MS))
  );
  for (let day = first; day <= jakartaDate(startedAt); day = addDays(day, 1)) {
    const { credits: rows, isWhole } = await bank.creditsOn(accountNumber, day);
    const credits = rows.map((row) => ({ ...row, account }));
    await importStatement(parts, { method, layout: '', credits }, 'snap');
    if (!isWhole) {
      const detail = `${BANK_NAMES[method]}, ${day}`;
      await raiseAlert(db, { kind: 'statement_cut', detail }, now());
    }
    const endMs = Date.parse(`${day}T00:00+07:00`) + DAY_MS;
    await own
      .set({ readUntil: new Date(Math.min(endMs, +startedAt)) })
      .execute();
  }
  return 'read';
}

/** Reads each account's new credits: often while a deposit waits, and seldom otherwise. */
export async function pollStatements(
  parts: DbAndClock,
  bank: SnapBank,
  accountNumbers: string[]
): Promise<void> {
  const { db, now } = parts;
  const name = { source: 'snap', method: bank.settings.bank } as const;
  const waiting = await unpaidDeposits(db, name.method, now())
    .where('expiresAt', '>', later(now(), -LINGER_MS))
    .limit(1)
    .executeTakeFirst();
  const everyMs = waiting ? BUSY_EVERY_MS : IDLE_EVERY_MS;
  let fault: SnapFault | undefined;
  let isRead = false;
  for (const accountNumber of accountNumbers) {
    try {
      const outcome = await pollAccount(parts, bank, accountNumber, everyMs);
      isRead ||= outcome === 'read';
    } catch (error) {
      if (!(error instanceof SnapFault)) throw error;
      fault = error;
    }
  }
  if (fault) await noteFault(db, name, fault.message);
  else if (isRead) await noteHeard(db, name, now());
}
