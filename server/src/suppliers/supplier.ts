import { SECOND_MS } from '@topup/contract';
import type { Rupiah } from '@topup/contract';
import type { Clock } from '../util/time';
import { FAULTS_TO_OPEN, Health } from './health';
import { Pace } from './pace';
import type { Dialect, Report, Subject, SupplierRequest } from './port';
import { DIALECTS } from './settings';
import type { SupplierSettings } from './settings';
import { Transport } from './transport';

const PROBE_TIMEOUT_MS = 8 * SECOND_MS;

/** Above this, a deposit that was short for some orders may do for others. */
export const EMPTY_BELOW: Rupiah = 100_000;

const ANSWERED: Report = { verdict: 'unknown', evidence: 'none', text: '' };

const NOT_NOW: Report = {
  verdict: 'unknown',
  evidence: 'never_sent',
  text: 'Not sent: its time had passed, or had not come',
};

/** Whatever the question met, the purchase itself has not left. */
function stoppedAtPrelude(answer: Report): Report {
  if (answer.evidence === 'never_sent') return answer;
  const {
    text,
    fault,
    balance,
    restMs,
    isOverloaded,
    reason = 'unavailable',
  } = answer;
  return {
    verdict: 'failed',
    evidence: 'refusal',
    reason,
    text,
    fault,
    balance,
    restMs,
    isOverloaded,
  };
}

interface CallOptions {
  timeoutMs?: number;
  /** Asked once a slot is free, just before the request leaves. */
  isStillWanted?(): boolean;
}

/** This process's line to one supplier, in whichever dialect it speaks. */
export class Supplier {
  readonly dialect: Dialect;
  readonly health: Health;
  readonly pace: Pace;
  /** The seller's deposit, from the latest reply that gave it. */
  balance: Rupiah | undefined;
  readonly #transport: Transport;
  #restsUntilMs = 0;

  constructor(
    readonly id: number,
    readonly settings: SupplierSettings,
    private readonly now: Clock
  ) {
    this.health = new Health(now);
    this.dialect = DIALECTS[settings.dialect](settings);
    this.pace = new Pace(settings.maxCalls);
    this.#transport = new Transport(settings.url);
  }

  /** It has asked for a pause in the calls. */
  get isResting(): boolean {
    return this.now().getTime() < this.#restsUntilMs;
  }

  get isTakingOrders(): boolean {
    return this.health.isSound && !this.isResting;
  }

  /** Buys. Only what these calls meet counts toward the supplier's health and speed. */
  buy(subject: Subject, options: CallOptions = {}): Promise<Report> {
    return this.pace.inTimedSlot(async () =>
      this.isResting || options.isStillWanted?.() === false
        ? NOT_NOW
        : this.health.guard(() => this.#send(subject))
    );
  }

  /** Checks an order, or sends or checks a question. */
  ask(
    kind: 'send' | 'check',
    subject: Subject,
    { timeoutMs, isStillWanted }: CallOptions = {}
  ): Promise<Report> {
    return this.pace.inSlot(async () =>
      isStillWanted?.() === false
        ? NOT_NOW
        : this.#call({ kind, subject }, timeoutMs)
    );
  }

  /** Reads the balance while all is well, and otherwise looks for a cure. Buys nothing. */
  async review(): Promise<void> {
    const { health, dialect } = this;
    if (health.isSound) {
      await this.#sound();
    } else if (health.fault !== 'deposit_empty') {
      const { fault } = await this.probe('probe');
      health.noteProbe(fault !== undefined);
    } else if (dialect.hasBalance) {
      await this.#lookForRefill();
    }
  }

  /** Asks for the balance, or knocks at the orders' route. Buys nothing. */
  probe(kind: 'balance' | 'probe'): Promise<Report> {
    return this.#call({ kind }, this.#probeTimeoutMs);
  }

  close(): Promise<void> {
    return this.#transport.close();
  }

  async #send(subject: Subject): Promise<Report> {
    const question = this.dialect.prelude?.(subject);
    if (question) {
      const answer = await this.#call({ kind: 'send', subject: question });
      const isDear = (answer.comingCost ?? 0) > (subject.maxCost ?? Infinity);
      if (answer.verdict !== 'success' || isDear)
        return stoppedAtPrelude(answer);
    }
    return this.#call({ kind: 'send', subject });
  }

  /** The balance route may be missing or refuse us while orders go through, so only no connection counts. */
  async #sound(): Promise<void> {
    for (let tries = 0; tries < FAULTS_TO_OPEN; tries += 1) {
      const report = await (this.dialect.hasBalance
        ? this.probe('balance')
        : this.#knock());
      if (report.fault !== 'no_connection') return;
      await this.health.guard(async () => report);
    }
    this.health.noteProbe(true);
  }

  async #lookForRefill(): Promise<void> {
    const earlier = this.balance ?? Infinity;
    const { balance } = await this.probe('balance');
    if (balance === undefined) return;
    if (balance > earlier) this.health.close();
    else this.health.noteProbe(balance < EMPTY_BELOW);
  }

  get #probeTimeoutMs(): number {
    return Math.min(PROBE_TIMEOUT_MS, this.settings.timeoutMs);
  }

  /** Sends no login, and learns only whether anything listens. */
  async #knock(): Promise<Report> {
    const report = await this.#transport.exchange(
      { path: '/' },
      this.#probeTimeoutMs,
      () => ANSWERED
    );
    this.health.noteCall(report.fault);
    return report;
  }

  async #call(
    request: SupplierRequest,
    timeoutMs = this.settings.timeoutMs
  ): Promise<Report> {
    const report = await this.#transport.exchange(
      this.dialect.encode(request),
      timeoutMs,
      (body) => this.dialect.readReply(body, request)
    );
    this.health.noteCall(report.fault);
    this.balance = report.balance ?? this.balance;
    if (report.restMs)
      this.#restsUntilMs = this.now().getTime() + report.restMs;
    return report;
  }
}
