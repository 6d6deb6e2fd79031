import { DAY_MS, PROBLEMS_PER_SALE } from '@topup/contract';
import type { ProblemReport } from '@topup/contract';
import { sql } from 'kysely';
import { spendTry } from '../accounts/rateLimit';
import { commit } from '../db/commit';
import type { Database, DbAndClock, Trx } from '../db/database';
import type { Row } from '../db/tables';
import { touchedAt } from '../history/sales';
import { notFound, Refusal, StaffProblem } from '../util/errors';

const REPORTS_PER_DAY = 30;

function save(
  trx: Trx,
  id: string,
  problems: ProblemReport[],
  times: Partial<Pick<Row<'sales'>, 'reportedAt' | 'answeredAt'>>,
  now: Date
) {
  return trx
    .updateTable('sales')
    .set({
      problems: sql`${JSON.stringify(problems)}::text::jsonb`,
      ...times,
      updatedAt: touchedAt(now),
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** The same words again, while they wait, are the same report. */
export function reportProblem(
  parts: DbAndClock,
  which: { userId: string; id: string },
  text: string
): Promise<Row<'sales'>> {
  return commit(parts.db, async (trx) => {
    const now = parts.now();
    const sale = await trx
      .selectFrom('sales')
      .selectAll()
      .where((eb) => eb.and(which))
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);
    const earlier = sale.problems ?? [];
    if (sale.reportedAt && earlier.at(-1)?.text === text) return sale;
    if (earlier.length >= PROBLEMS_PER_SALE)
      throw new Refusal('too_many_reports');
    await spendTry(
      trx,
      {
        key: `problem:${sale.userId}`,
        allowed: REPORTS_PER_DAY,
        windowMs: DAY_MS,
      },
      now
    );
    const report = {
      text,
      reportedAt: now.toISOString(),
      answer: null,
      answeredAt: null,
    };
    return save(
      trx,
      sale.id,
      [...earlier, report],
      { reportedAt: sale.reportedAt ?? now },
      now
    );
  });
}

/** The longest waiting first. */
export function salesWithProblems(db: Database) {
  return db
    .selectFrom('sales')
    .selectAll()
    .where('reportedAt', 'is not', null)
    .orderBy('reportedAt');
}

/** One answer covers all that waits on a sale, provided that staff have seen it all. */
export async function answerProblem(
  trx: Trx,
  seen: { reference: number; reports: number | null },
  answer: string,
  now: Date
): Promise<Row<'sales'>> {
  const sale = await salesWithProblems(trx)
    .where('reference', '=', seen.reference)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const latest = sale?.problems?.at(-1);
  if (!latest || sale?.problems?.length !== seen.reports) {
    throw new StaffProblem({
      en: 'That report has been answered, or the user has added to it. Read it again.',
      id: 'Laporan itu sudah dijawab, atau pengguna menambahinya. Baca lagi.',
    });
  }
  const answered = { ...latest, answer, answeredAt: now.toISOString() };
  return save(
    trx,
    sale.id,
    sale.problems.with(-1, answered),
    { reportedAt: null, answeredAt: now },
    now
  );
}
