import { MINUTE_MS, SECOND_MS } from '@topup/contract';
import {
  BrokenCircuitError,
  circuitBreaker,
  CircuitState,
  ConsecutiveBreaker,
  handleWhenResult,
} from 'cockatiel';
import type { CircuitBreakerPolicy } from 'cockatiel';
import type { Clock } from '../util/time';
import type { Fault, Report } from './port';

export const FAULTS_TO_OPEN = 5;

/** An order that finds no connection is in no doubt, so for this long it may as well wait. */
const BRIEF_ABSENCE_MS = 5 * SECOND_MS;

const TRIAL_EVERY_MS = 5 * SECOND_MS;

/** A trial puts a customer's order in doubt, so it is rare while a probe sees the fault. */
const DOUBTED_TRIAL_EVERY_MS = 5 * MINUTE_MS;

/** The same, where another supplier could take that order. */
const SPARE_TRIAL_EVERY_MS = MINUTE_MS;

/** The supplier states these, so one order is proof enough for a person. */
const ACCOUNT_FAULTS: Fault[] = ['deposit_empty', 'login_refused'];

const HELD_BACK: Report = {
  verdict: 'unknown',
  evidence: 'never_sent',
  text: 'Held back: the supplier is failing',
};

/** A breaker over what orders meet. A probe or a trickle of orders closes it. */
export class Health {
  readonly #breaker: CircuitBreakerPolicy = circuitBreaker(
    handleWhenResult((report) => this.#countsAgainst(report as Report)),
    {
      halfOpenAfter: TRIAL_EVERY_MS,
      breaker: new ConsecutiveBreaker(FAULTS_TO_OPEN),
    }
  );
  #openedAtMs = 0;
  #isSeenByProbe = false;
  /** Undefined while it gives connections. One that never has is not briefly away. */
  #awaySinceMs: number | undefined = -Infinity;

  /** What the latest order met, whether or not the breaker is open. */
  fault: Fault | undefined;

  /** The latest fault that stops every order, and when it was met. */
  trouble: { fault: Fault; at: Date } | undefined;
  /** When an order last went through, or a probe proved a cure. */
  wellAt: Date | undefined;

  constructor(private readonly now: Clock) {
    this.#breaker.onBreak(() => (this.#openedAtMs = Date.now()));
    this.#breaker.onReset(() => (this.#isSeenByProbe = false));
  }

  get isSound(): boolean {
    return this.#breaker.state === CircuitState.Closed;
  }

  /** Its latest call got a connection. */
  get isReachable(): boolean {
    return this.#awaySinceMs === undefined;
  }

  /** One order may go, to see whether the supplier is back. */
  get isTrialDue(): boolean {
    const gapMs = this.#isSeenByProbe ? DOUBTED_TRIAL_EVERY_MS : TRIAL_EVERY_MS;
    return (
      this.#breaker.state === CircuitState.Open &&
      Date.now() - this.#openedAtMs >= gapMs
    );
  }

  /** An order here would likely wait, or be left in doubt. */
  get isBestAvoided(): boolean {
    if (this.fault === 'no_connection') return true;
    const isRisky = this.fault === 'no_answer' || this.fault === 'error_page';
    return (
      isRisky &&
      !this.isSound &&
      Date.now() - this.#openedAtMs < SPARE_TRIAL_EVERY_MS
    );
  }

  /** Makes the call unless the breaker is open, and counts what it meets. */
  async guard(call: () => Promise<Report>): Promise<Report> {
    // The library would hold it until the trial ends, which may be too late for it.
    if (this.#breaker.state === CircuitState.HalfOpen) return HELD_BACK;
    try {
      const report = await this.#breaker.execute(call);
      if (report.fault || this.isSound) this.fault = report.fault;
      this.#noteOrder(report);
      return report;
    } catch (error) {
      if (error instanceof BrokenCircuitError) return HELD_BACK;
      throw error;
    }
  }

  /** What any call met, an order or not. */
  noteCall(fault: Fault | undefined): void {
    if (fault === 'no_connection') {
      this.#awaySinceMs ??= this.now().getTime();
    } else if (fault !== 'no_answer') {
      this.#awaySinceMs = undefined;
      if (this.isSound && this.fault === 'no_connection')
        this.fault = undefined;
    }
  }

  /** For an outage that is known to last. */
  noteLongAbsence(): void {
    this.#awaySinceMs = -Infinity;
  }

  /** A sound probe proves a cure only where it can see the fault. */
  noteProbe(isFaulty: boolean): void {
    if (this.isSound) return;
    if (isFaulty) {
      this.#isSeenByProbe = true;
    } else if (this.#isSeenByProbe || this.fault === 'no_connection') {
      this.close();
    }
  }

  close(): void {
    // The library's way to close a circuit by hand.
    this.#breaker.isolate().dispose();
    this.fault = undefined;
    this.#noteWell();
  }

  #noteOrder({ fault }: Report): void {
    if (!fault) {
      if (this.isSound) this.#noteWell();
    } else if (!this.isSound || ACCOUNT_FAULTS.includes(fault)) {
      this.trouble = { fault, at: this.now() };
    }
  }

  #noteWell(): void {
    this.trouble = undefined;
    this.wellAt = this.now();
  }

  #countsAgainst({ fault }: Report): boolean {
    if (fault !== 'no_connection' || !this.isSound) return fault !== undefined;
    const awayMs = this.now().getTime() - (this.#awaySinceMs ?? Infinity);
    return awayMs >= BRIEF_ABSENCE_MS;
  }
}
