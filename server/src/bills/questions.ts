import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@topup/contract';
import { spendTry } from '../accounts/rateLimit';
import type { Context } from '../context';
import { Refusal } from '../util/errors';
import { later } from '../util/time';
import { readReply } from '../suppliers/h2h/readReport';
import type { Report } from '../suppliers/h2h/readReport';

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

const UNREACHABLE: Report = {
  outcome: 'failed',
  reason: 'unavailable',
  text: '',
};

/** Waits for a final report, by reply, callback or one check, for as long as the user will. */
async function awaitReport(
  { db, supplier }: Context,
  question: Question,
  { reference, isNew }: { reference: number; isNew: boolean }
): Promise<Report | undefined> {
  const startMs = performance.now();
  const elapsedMs = () => performance.now() - startMs;

  async function ask(source: 'send' | 'check'): Promise<Report | undefined> {
    const exchange = await supplier.call(
      { ...question, reference, isCheck: source === 'check' },
      Math.max(Math.ceil(PATIENCE_MS - elapsedMs()), 1)
    );
    if (exchange.kind !== 'answered') return UNREACHABLE;
    const report = readReply(exchange.body, source, reference);
    return report.outcome === 'pending' ? undefined : report;
  }

  async function calledBack(): Promise<Report | undefined> {
    const row = await db
      .selectFrom('supplierQuestions')
      .select('answer')
      .where('reference', '=', reference)
      .executeTakeFirst();
    return row?.answer
      ? readReply(row.answer, 'callback', reference)
      : undefined;
  }

  let report = isNew ? await ask('send') : await calledBack();
  let hasChecked = false;
  while (!report && elapsedMs() < PATIENCE_MS) {
    await sleep(POLL_MS);
    report = await calledBack();
    if (!report && !hasChecked && elapsedMs() > CHECK_AFTER_MS) {
      hasChecked = true;
      report = await ask('check');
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
  if (report.outcome === 'success' && report.sn) return report.sn;
  throw refusalFor(report);
}

const NO_BILL =
  /\b(belum|blm|tidak|tdk) ada tagihan|\btagihan\b.{0,20}\b(belum|blm|tidak|tdk) (ada|tersedia|terbit)/i;

function refusalFor({ reason, text }: Report): Refusal {
  if (NO_BILL.test(text)) return new Refusal('no_bill');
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
