import { setTimeout as sleep } from 'node:timers/promises';
import { QUESTION_PATIENCE_MS, SECOND_MS } from '@topup/contract';
import pLimit from 'p-limit';
import type { LimitFunction } from 'p-limit';
import type { Logger } from 'pino';
import { raiseAlert } from '../alerts/raiseAlert';
import { isPurchase } from '../catalogue/lookups';
import type { DbAndClock } from '../db/database';
import type { Row } from '../db/tables';
import type { Report, Subject } from '../suppliers/port';
import type { Supplier } from '../suppliers/supplier';
import { findUnanswered, recordAnswer, turnTo } from './storedQuestions';
import type { Route } from './storedQuestions';

/** The rest are kept for orders, however slow the answers are. */
const SHARE_OF_CALLS = 3 / 4;

/** In case a callback is lost. */
const CHECK_GAPS_MS = [3, 5, 8, 12, 15, 15].map((gap) => gap * SECOND_MS);

const NOT_ASKED: Report = {
  verdict: 'unknown',
  evidence: 'never_sent',
  text: 'Not asked',
};

type Asked = Pick<
  Row<'supplierQuestions'>,
  'reference' | 'destination' | 'expects'
>;

function subjectOf(
  { reference, destination, expects }: Asked,
  { supplierCode }: Route
): Subject {
  return {
    reference,
    productCode: supplierCode,
    destination,
    expects,
    isQuestion: true,
  };
}

/** A success can come before its details, and an unanswered call may still be called back. */
function isAnswer({ verdict, sn, bill, owner }: Report): boolean {
  return (
    verdict === 'failed' ||
    (verdict === 'success' && Boolean(sn ?? bill ?? owner))
  );
}

/** Another supplier may do better. */
function isSuppliersTrouble({
  verdict,
  reason = 'unavailable',
}: Report): boolean {
  const causes = ['unavailable', 'out_of_stock', 'product_closed', 'timeout'];
  return verdict !== 'success' && causes.includes(reason);
}

function isTurnedAway({ evidence, fault }: Report): boolean {
  return evidence === 'never_sent' || fault === 'error_page';
}

/** Follows questions to their answers, whether or not a request is still waiting. */
export class Questioner {
  readonly #lines: Map<number, { supplier: Supplier; limit: LimitFunction }>;
  readonly #pursuits = new Map<Promise<void>, AbortController>();

  constructor(
    private readonly records: DbAndClock,
    suppliers: Supplier[],
    private readonly log: Logger
  ) {
    this.#lines = new Map(
      suppliers.map((supplier) => [
        supplier.id,
        {
          supplier,
          limit: pLimit(Math.ceil(supplier.pace.callsAtOnce * SHARE_OF_CALLS)),
        },
      ])
    );
  }

  /** Asks each route in turn, until one is not in trouble. Never rejects. */
  pursue(question: Asked, routes: Route[]): Promise<void> {
    const stopper = new AbortController();
    const pursuit = this.#askInTurn(question, routes, stopper.signal)
      .catch((err: unknown) => {
        if (!stopper.signal.aborted) this.log.error({ err }, 'question failed');
      })
      .finally(() => this.#pursuits.delete(pursuit));
    this.#pursuits.set(pursuit, stopper);
    return pursuit;
  }

  /** Keeps a callback for whichever process is waiting on it. */
  async hear(
    supplierId: number,
    reference: number,
    read: (subject: Subject) => Report
  ) {
    const question = await findUnanswered(this.records.db, reference);
    if (question?.supplierId !== supplierId) return;
    const report = read(subjectOf(question, question));
    if (isAnswer(report))
      await recordAnswer(this.records, reference, supplierId, report);
  }

  /** Resolves once the calls under way have ended. */
  async stop(): Promise<void> {
    for (const stopper of this.#pursuits.values()) stopper.abort();
    await Promise.all(this.#pursuits.keys());
  }

  async #askInTurn(question: Asked, routes: Route[], signal: AbortSignal) {
    const { reference } = question;
    const endMs = performance.now() + QUESTION_PATIENCE_MS;
    for (const [turn, route] of routes.entries()) {
      if (turn > 0) await turnTo(this.records.db, reference, route);
      const answer = await this.#askUntilAnswered(
        question,
        route,
        endMs,
        signal
      );
      if (!answer) return;
      if (turn === routes.length - 1 || !isSuppliersTrouble(answer)) {
        return recordAnswer(this.records, reference, route.supplierId, answer);
      }
    }
  }

  /** Nothing when no answer came, or a callback brought it. */
  async #askUntilAnswered(
    question: Asked,
    route: Route,
    endMs: number,
    signal: AbortSignal
  ) {
    const line = this.#lines.get(route.supplierId);
    if (!line) return undefined;
    const subject = subjectOf(question, route);
    if (
      !line.supplier.dialect.marksAsQuestion(subject) &&
      (await this.#refuseIfPurchase(line.supplier, route))
    ) {
      return NOT_ASKED;
    }
    const leftMs = () => endMs - performance.now();
    const ask = (kind: 'send' | 'check') =>
      line.limit(() =>
        line.supplier.ask(kind, subject, {
          timeoutMs: Math.max(leftMs(), 1),
          isStillWanted: () => leftMs() > 0 && !signal.aborted,
        })
      );

    let report = await ask('send');
    let isFinal = isAnswer(report) || isTurnedAway(report);
    const gapsMs = line.supplier.dialect.checkTerms(subject)
      ? CHECK_GAPS_MS
      : [];
    for (const gapMs of gapsMs) {
      if (isFinal || leftMs() < gapMs) break;
      await sleep(gapMs, undefined, { signal });
      if (!(await findUnanswered(this.records.db, question.reference)))
        return undefined;
      const isLost = ['not_found', 'throttled'].includes(report.evidence);
      report = await ask(isLost ? 'send' : 'check');
      const isOfQuestion = ['status', 'duplicate'].includes(report.evidence);
      isFinal = isAnswer(report) && (isLost || isOfQuestion);
    }
    return isFinal ? report : undefined;
  }

  /** Nobody would have paid for what such a question bought. */
  async #refuseIfPurchase({ id, settings }: Supplier, { supplierCode }: Route) {
    const { db, now } = this.records;
    if (!(await isPurchase(db, id, supplierCode))) return false;
    const detail = `${supplierCode} at ${settings.name}`;
    await raiseAlert(db, { kind: 'question_would_buy', detail }, now());
    return true;
  }
}
