import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@topup/contract';
import pLimit from 'p-limit';
import type { LimitFunction } from 'p-limit';
import type { Report } from './port';

/** How long a slot rests after the supplier has asked for fewer calls. */
const REST_MS = SECOND_MS / 2;

/** Assumed of a supplier that has not been timed. */
const FIRST_GUESS_MS = 3 * SECOND_MS;

/** The newest send's share of each average. */
const WEIGHT = 0.1;

/** Sends that have all been silent this long will likely take several times longer. */
const SILENCE_FACTOR = 4;

/** Caps the calls to a supplier, and learns how fast it takes orders. */
export class Pace {
  readonly #limit: LimitFunction;
  /** Halves when the supplier is overloaded, and grows back by one a round. */
  #cap: number;
  #loweredAtMs = -Infinity;
  #sendMs: number | undefined;
  #takenShare = 1;
  #sending = 0;
  #silentSinceMs = 0;

  constructor(private readonly maxCalls: number) {
    this.#cap = maxCalls;
    this.#limit = pLimit(maxCalls);
  }

  get callsAtOnce(): number {
    return this.#limit.concurrency;
  }

  /** How many waiting orders could leave within this time. */
  roomWithin(waitMs: number): number {
    const silenceMs =
      this.#sending > 0 ? performance.now() - this.#silentSinceMs : 0;
    const usualMs = this.#sendMs ?? FIRST_GUESS_MS;
    const roundMs = usualMs + SILENCE_FACTOR * Math.max(silenceMs - usualMs, 0);
    const free = Math.max(this.callsAtOnce - this.#sending, 0);
    const later = (this.callsAtOnce * this.#takenShare * waitMs) / roundMs;
    return free + Math.floor(later);
  }

  /** Starts `call` once a slot is free. */
  inSlot(call: () => Promise<Report>): Promise<Report> {
    return this.#limit(() => this.#heed(call));
  }

  /** The same for a send, which is also timed. */
  inTimedSlot(call: () => Promise<Report>): Promise<Report> {
    return this.#limit(async () => {
      const startMs = performance.now();
      if (this.#sending === 0) this.#silentSinceMs = startMs;
      this.#sending += 1;
      const report = await this.#heed(call).finally(() => (this.#sending -= 1));
      this.#silentSinceMs = performance.now();
      if (report.evidence !== 'never_sent') {
        this.#learn(Math.max(this.#silentSinceMs - startMs, 1), report);
      }
      return report;
    });
  }

  #learn(tookMs: number, { isOverloaded }: Report): void {
    this.#sendMs ??= tookMs;
    this.#sendMs += WEIGHT * (tookMs - this.#sendMs);
    this.#takenShare += WEIGHT * ((isOverloaded ? 0 : 1) - this.#takenShare);
  }

  async #heed(call: () => Promise<Report>): Promise<Report> {
    const startMs = performance.now();
    const report = await call();
    if (!report.isOverloaded) {
      this.#setCap(this.#cap + 1 / this.callsAtOnce);
      return report;
    }
    // Calls that were already under way tell nothing of the lower cap.
    if (startMs > this.#loweredAtMs) {
      this.#loweredAtMs = performance.now();
      this.#setCap(this.#cap / 2);
    }
    await sleep(REST_MS);
    return report;
  }

  #setCap(cap: number): void {
    this.#cap = Math.min(Math.max(cap, 1), this.maxCalls);
    const whole = Math.floor(this.#cap);
    if (whole !== this.callsAtOnce) this.#limit.concurrency = whole;
  }
}
