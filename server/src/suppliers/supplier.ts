import { SECOND_MS } from '@topup/contract';
import type { Rupiah } from '@topup/contract';
import type { Clock } from '../util/time';
import { FAULTS_TO_OPEN, Health } from './health';
import { Pace } from './pace';
import type { Dialect, Reading, Report, SupplierRequest } from './port';
import { DIALECTS } from './settings';
import type { SupplierSettings } from './settings';
import { Transport } from './transport';

const PROBE_TIMEOUT_MS = 8 * SECOND_MS;

/** Above this, a deposit that was short for some orders may do for others. */
const EMPTY_BELOW: Rupiah = 100_000;

const TOO_LATE: Report = {
  verdict: 'unknown',
  evidence: 'never_sent',
  text: 'Not sent: its time had passed',
};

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

  constructor(
    readonly id: number,
    private readonly settings: SupplierSettings,
    now: Clock
  ) {
    this.health = new Health(now);
    this.dialect = DIALECTS[settings.dialect](settings);
    this.pace = new Pace(settings.maxCalls);
    this.#transport = new Transport(settings.url);
  }

  /** Buys. Only what these calls meet counts toward the supplier's health and speed. */
  buy(subject: Reading, options: CallOptions = {}): Promise<Report> {
    return this.pace.inTimedSlot(async () =>
      options.isStillWanted?.() === false
        ? TOO_LATE
        : this.health.guard(() => this.#call({ kind: 'send', subject }))
    );
  }

  /** Checks an order, or sends or checks a question. */
  ask(
    kind: 'send' | 'check',
    subject: Reading,
    { timeoutMs, isStillWanted }: CallOptions = {}
  ): Promise<Report> {
    return this.pace.inSlot(async () =>
      isStillWanted?.() === false
        ? TOO_LATE
        : this.#call({ kind, subject }, timeoutMs)
    );
  }

  /** Reads the balance while all is well, and otherwise looks for a cure. Buys nothing. */
  async review(): Promise<void> {
    const { health, dialect } = this;
    if (health.isSound) {
      if (dialect.hasBalance) await this.#readBalance();
    } else if (health.fault !== 'deposit_empty') {
      const { fault } = await this.#probe('probe');
      health.noteProbe(fault !== undefined);
    } else if (dialect.hasBalance) {
      await this.#lookForRefill();
    }
  }

  close(): Promise<void> {
    return this.#transport.close();
  }

  /** The route may be missing or refuse us while orders go through, so only no connection counts. */
  async #readBalance(): Promise<void> {
    for (let tries = 0; tries < FAULTS_TO_OPEN; tries += 1) {
      const report = await this.#probe('balance');
      if (report.fault !== 'no_connection') return;
      await this.health.guard(async () => report);
    }
    this.health.noteProbe(true);
  }

  async #lookForRefill(): Promise<void> {
    const earlier = this.balance ?? Infinity;
    const { balance } = await this.#probe('balance');
    if (balance === undefined) return;
    if (balance > earlier) this.health.close();
    else this.health.noteProbe(balance < EMPTY_BELOW);
  }

  #probe(kind: 'balance' | 'probe'): Promise<Report> {
    const timeoutMs = Math.min(PROBE_TIMEOUT_MS, this.settings.timeoutMs);
    return this.#call({ kind }, timeoutMs);
  }

  async #call(
    request: SupplierRequest,
    timeoutMs = this.settings.timeoutMs
  ): Promise<Report> {
    const reading = 'subject' in request ? request.subject : undefined;
    const report = await this.#transport.exchange(
      this.dialect.encode(request),
      timeoutMs,
      (body) => this.dialect.readReply(body, reading)
    );
    this.health.noteCall(report.fault);
    this.balance = report.balance ?? this.balance;
    return report;
  }
}
