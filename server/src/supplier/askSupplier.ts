import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@topup/contract';
import { spendTry } from '../accounts/rateLimit';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { later } from '../util/time';
import { readReply } from './readReply';
import type { Report } from './readReply';

interface Question {
  userId: string;
  productCode: string;
  destination: string;
}

/** Inside the app's 10 s. */
const PATIENCE_MS = 8 * SECOND_MS;
const CHECK_AFTER_MS = 3 * SECOND_MS;
const POLL_MS = 200;

/** A slow answer is picked up when the user tries again within this time. */
const REUSE_MS = 2 * MINUTE_MS;
const QUESTIONS_PER_MINUTE = 60;

async function findOrRecord({ db, now }: Context, question: Question) {
  const earlier = await db
    .selectFrom('supplierQuestions')
    .select('reference')
    .where((eb) => eb.and(question))
    .where('askedAt', '>', later(now(), -REUSE_MS))
    .executeTakeFirst();
  if (earlier) return { ...earlier, isNew: false };
  const recorded = await db
    .insertInto('supplierQuestions')
    .values({ ...question, askedAt: now() })
    .returning('reference')
    .executeTakeFirstOrThrow();
  return { ...recorded, isNew: true };
}

async function awaitReport(
  { db, supplier }: Context,
  question: Question,
  { reference, isNew }: { reference: number; isNew: boolean }
): Promise<Report | 'unreachable' | undefined> {
  const startMs = performance.now();
  const elapsedMs = () => performance.now() - startMs;
  const ask = async (isCheck: boolean) => {
    const exchange = await supplier.call(
      { ...question, reference, isCheck },
      Math.max(Math.ceil(PATIENCE_MS - elapsedMs()), 1)
    );
    return exchange.kind === 'answered'
      ? readReply(exchange.body, isCheck ? 'check' : 'send', reference)
      : 'unreachable';
  };

  let report = isNew ? await ask(false) : undefined;
  let hasChecked = false;
  while (
    report !== 'unreachable' &&
    (!report || report.outcome === 'pending')
  ) {
    if (elapsedMs() > PATIENCE_MS) return undefined;
    await sleep(POLL_MS);
    const row = await db
      .selectFrom('supplierQuestions')
      .select('answer')
      .where('reference', '=', reference)
      .executeTakeFirst();
    if (row?.answer) report = readReply(row.answer, 'callback', reference);
    if (
      report?.outcome !== 'success' &&
      !hasChecked &&
      elapsedMs() > CHECK_AFTER_MS
    ) {
      hasChecked = true;
      report = await ask(true);
    }
  }
  return report;
}

/** Asks something that costs nothing, such as a bill or a meter's owner, and returns the SN. */
export async function askSupplier(
  context: Context,
  question: Question
): Promise<string> {
  const { db, now } = context;
  const key = `question:${question.userId}`;
  await spendTry(
    db,
    { key, allowed: QUESTIONS_PER_MINUTE, windowMs: MINUTE_MS },
    now()
  );
  const asked = await findOrRecord(context, question);
  const report = await awaitReport(context, question, asked);
  if (!report) throw new Refusal('service_busy');
  await db
    .deleteFrom('supplierQuestions')
    .where('reference', '=', asked.reference)
    .execute();
  if (report === 'unreachable') throw new Refusal('service_busy');
  if (report.outcome === 'success' && report.sn) return report.sn;
  throw refusalFor(report);
}

function refusalFor({ reason, text }: Report): Refusal {
  if (
    /\b(belum|blm|tidak|tdk) (ada tagihan|tersedia|terbit)/i.test(text) &&
    /tagihan/i.test(text)
  ) {
    return new Refusal('no_bill');
  }
  if (reason === 'wrong_destination') return new Refusal('customer_unknown');
  const isUsersToKnow =
    reason === 'bill_already_paid' || reason === 'product_closed';
  return new Refusal(isUsersToKnow ? reason : 'service_busy');
}

/** Keeps a callback for whichever process is waiting on it. */
export async function recordAnswer(
  { db }: Context,
  reference: number,
  answer: string
): Promise<void> {
  await db
    .updateTable('supplierQuestions')
    .set({ answer })
    .where('reference', '=', reference)
    .execute();
}
