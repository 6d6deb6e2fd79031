import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, QUESTION_PATIENCE_MS, SECOND_MS } from '@topup/contract';
import type { ErrorCode } from '@topup/contract';
import { sql } from 'kysely';
import { spendTry } from '../accounts/rateLimit';
import type { DbAndClock } from '../db/database';
import type { Row } from '../db/tables';
import type { Admission } from '../fulfilment/admission';
import type { Report } from '../suppliers/port';
import { Refusal } from '../util/errors';
import { later } from '../util/time';
import type { Questioner } from './questioner';
import type { Route } from './storedQuestions';

/** Something that buys nothing: a bill, or whose a destination is. */
type Question = Pick<
  Row<'supplierQuestions'>,
  'userId' | 'topic' | 'destination' | 'expects'
>;

export interface Asking extends DbAndClock {
  questioner: Questioner;
  admission: Admission;
}

const POLL_MS = 200;
const QUESTIONS_PER_MINUTE = 60;

/** An answer that came after its user stopped waiting is picked up within this time. */
const REUSE_MS = 2 * MINUTE_MS;

/** Whoever comes later than this after the end was not still waiting, and asks anew. */
const LAST_POLL_MS = 15 * SECOND_MS;

const REFUSALS: Partial<Record<NonNullable<Report['reason']>, ErrorCode>> = {
  no_bill: 'no_bill',
  wrong_destination: 'customer_unknown',
  bill_already_paid: 'bill_already_paid',
  product_closed: 'product_closed',
};

async function close({ db }: Asking, reference: number): Promise<void> {
  await db
    .updateTable('supplierQuestions')
    .set({ isOpen: false })
    .where('reference', '=', reference)
    .execute();
}

/** A repeated request joins the question that is being asked, in whichever process. */
async function findOrAsk(
  asking: Asking,
  question: Question,
  routes: Route[]
): Promise<{ asked: Row<'supplierQuestions'>; answered?: Promise<void> }> {
  const { db, now, questioner } = asking;
  const earlier = await db
    .selectFrom('supplierQuestions')
    .selectAll()
    .where((eb) => eb.and({ ...question, isOpen: true }))
    .executeTakeFirst();
  if (earlier) {
    const lastsMs = earlier.answer
      ? REUSE_MS
      : QUESTION_PATIENCE_MS + LAST_POLL_MS;
    if (later(earlier.askedAt, lastsMs) > now()) return { asked: earlier };
    await close(asking, earlier.reference);
  }
  const [first] = routes;
  if (!first) throw new Refusal('service_busy');
  const { supplierId, supplierCode } = first;
  const key = `question:${question.userId}`;
  const limit = { key, allowed: QUESTIONS_PER_MINUTE, windowMs: MINUTE_MS };
  await spendTry(db, limit, now());
  const reference = sql<number>`new_reference(${now()})`;
  const fresh = await db
    .insertInto('supplierQuestions')
    .values({
      ...question,
      supplierId,
      supplierCode,
      reference,
      askedAt: now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  // Another request got in first, and may already have closed it. The rate limit bounds this.
  if (!fresh) return findOrAsk(asking, question, routes);
  return { asked: fresh, answered: questioner.pursue(fresh, routes) };
}

/** The supplier's answer, or nothing while it is still being asked after `waitMs`. */
export async function askSupplier(
  asking: Asking,
  question: Question,
  routes: Route[],
  waitMs: number
): Promise<(Row<'supplierQuestions'> & { answer: Report }) | undefined> {
  const endMs = performance.now() + waitMs;
  let { asked, answered } = await findOrAsk(asking, question, routes);
  const { reference } = asked;
  const givenUpAt = later(asked.askedAt, QUESTION_PATIENCE_MS);
  while (!asked.answer && asking.now() < givenUpAt) {
    if (performance.now() >= endMs) return undefined;
    await Promise.race([sleep(POLL_MS), ...(answered ? [answered] : [])]);
    answered = undefined;
    asked = await asking.db
      .selectFrom('supplierQuestions')
      .selectAll()
      .where('reference', '=', reference)
      .executeTakeFirstOrThrow();
  }
  await close(asking, reference);
  const { answer } = asked;
  if (answer?.verdict === 'success') return { ...asked, answer };
  throw new Refusal(
    (answer?.reason && REFUSALS[answer.reason]) ?? 'service_busy'
  );
}
