import { setTimeout as sleep } from 'node:timers/promises';
import { QUESTION_PATIENCE_MS, SECOND_MS } from '@topup/contract';
import pLimit from 'p-limit';
import type { LimitFunction } from 'p-limit';
import type { Logger } from 'pino';
import type { DbAndClock } from '../db/database';
import type { Reading, Report } from '../suppliers/port';
import type { Supplier } from '../suppliers/supplier';

/** The rest are kept for orders, however slow the answers are. */
const SHARE_OF_CALLS = 3 / 4;

/** In case a callback is lost. */
const CHECK_GAPS_MS = [3, 5, 8, 12, 15, 15].map((gap) => gap * SECOND_MS);

/** A success can come before its details, and an unanswered call may still be called back. */
function isAnswer({ verdict, sn }: Report): boolean {
  return verdict === 'failed' || (verdict === 'success' && sn !== undefined);
}

function isTurnedAway({ evidence, fault }: Report): boolean {
  return evidence === 'never_sent' || fault === 'error_page';
}

/** Follows questions to their answers, whether or not a request is still waiting. */
export class Questioner {
  readonly #limit: LimitFunction;
  readonly #pursuits = new Map<Promise<void>, AbortController>();

  constructor(
    private readonly records: DbAndClock,
    private readonly supplier: Supplier,
    private readonly log: Logger
  ) {
    this.#limit = pLimit(Math.ceil(supplier.pace.callsAtOnce * SHARE_OF_CALLS));
  }

  /** Never rejects. */
  pursue(question: Reading): Promise<void> {
    const stopper = new AbortController();
    const pursuit = this.#askUntilAnswered(question, stopper.signal)
      .catch((err: unknown) => {
        if (!stopper.signal.aborted) this.log.error({ err }, 'question failed');
      })
      .finally(() => this.#pursuits.delete(pursuit));
    this.#pursuits.set(pursuit, stopper);
    return pursuit;
  }

  /** Keeps a callback for whichever process is waiting on it. */
  async hear(reference: number, read: (reading: Reading) => Report) {
    const question = await this.#unanswered(reference);
    const report = question && read(question);
    if (report && isAnswer(report)) await this.#record(reference, report);
  }

  /** Resolves once the calls under way have ended. */
  async stop(): Promise<void> {
    for (const stopper of this.#pursuits.values()) stopper.abort();
    await Promise.all(this.#pursuits.keys());
  }

  async #askUntilAnswered(question: Reading, signal: AbortSignal) {
    const endMs = performance.now() + QUESTION_PATIENCE_MS;
    const leftMs = () => endMs - performance.now();
    const ask = (kind: 'send' | 'check') =>
      this.#limit(() =>
        this.supplier.ask(kind, question, {
          timeoutMs: Math.max(leftMs(), 1),
          isStillWanted: () => leftMs() > 0 && !signal.aborted,
        })
      );

    let report = await ask('send');
    let isFinal = isAnswer(report) || isTurnedAway(report);
    for (const gapMs of CHECK_GAPS_MS) {
      if (isFinal || leftMs() < gapMs) break;
      await sleep(gapMs, undefined, { signal });
      if (!(await this.#unanswered(question.reference))) return;
      const isLost = ['not_found', 'throttled'].includes(report.evidence);
      report = await ask(isLost ? 'send' : 'check');
      const isOfQuestion = ['status', 'duplicate'].includes(report.evidence);
      isFinal = isAnswer(report) && (isLost || isOfQuestion);
    }
    if (isFinal) await this.#record(question.reference, report);
  }

  #unanswered(reference: number) {
    return this.records.db
      .selectFrom('supplierQuestions')
      .select(['reference', 'productCode', 'destination', 'expects'])
      .where('reference', '=', reference)
      .where('answer', 'is', null)
      .executeTakeFirst();
  }

  async #record(reference: number, answer: Report): Promise<void> {
    const { db, now } = this.records;
    // A duplicate notice repeats what an earlier question cost.
    if (answer.cost && answer.evidence === 'status') {
      await db
        .insertInto('questionFees')
        .values({ reference, cost: answer.cost, createdAt: now() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    await db
      .updateTable('supplierQuestions')
      .set({ answer })
      .where('reference', '=', reference)
      .where('answer', 'is', null)
      .execute();
  }
}
