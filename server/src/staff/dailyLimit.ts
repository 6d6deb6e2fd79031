import { formatRupiah } from '@topup/contract';
import type { Rupiah } from '@topup/contract';
import { sql } from 'kysely';
import type { Database, Trx } from '../db/database';
import { lockName } from '../db/lockName';
import { notFound, StaffProblem } from '../util/errors';
import { jakartaDate, parseJakartaDay } from '../util/time';

/** Each member, with the money that they have moved on this day in Jakarta. */
export function membersWithSpending(db: Database, now: Date) {
  return db
    .selectFrom('staff')
    .select(['username', 'role', 'dailyLimit', 'disabledAt'])
    .select((eb) => [
      eb('factorSeed', 'is not', null).as('hasFactor'),
      eb
        .selectFrom('auditLog')
        .select(({ fn }) =>
          fn.coalesce(fn.sum<number>('moved'), sql.lit(0)).as('sum')
        )
        .whereRef('actor', '=', 'username')
        .where('moved', '>', sql.lit(0))
        .where('auditLog.createdAt', '>=', parseJakartaDay(jakartaDate(now)))
        .$asScalar()
        .$notNull()
        .as('movedToday'),
    ])
    .orderBy('username');
}

export function readSpending(db: Database, username: string, now: Date) {
  return membersWithSpending(db, now)
    .where('username', '=', username)
    .executeTakeFirstOrThrow(notFound);
}

/** Taken before any other lock, so that two requests can't both spend what is left. */
export function lockDailyLimit(trx: Trx, username: string) {
  return lockName(trx, `daily limit:${username}`);
}

export async function requireWithinLimit(
  trx: Trx,
  username: string,
  amount: Rupiah,
  now: Date
): Promise<void> {
  if (amount === 0) return;
  const { dailyLimit, movedToday } = await readSpending(trx, username, now);
  const left = Math.max(0, dailyLimit - movedToday);
  if (amount <= left) return;
  throw new StaffProblem({
    en: `This moves ${formatRupiah(amount, 'en')}, and your daily limit has ${formatRupiah(left, 'en')} left. Nothing was changed. Ask an owner to do it, or to raise your limit.`,
    id: `Ini memindahkan ${formatRupiah(amount, 'id')}, sedangkan sisa batas harian Anda ${formatRupiah(left, 'id')}. Tidak ada yang diubah. Minta pemilik melakukannya, atau menaikkan batas Anda.`,
  });
}

export async function setDailyLimit(
  trx: Trx,
  username: string,
  dailyLimit: Rupiah
): Promise<void> {
  await trx
    .updateTable('staff')
    .set({ dailyLimit })
    .where('username', '=', username)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}
