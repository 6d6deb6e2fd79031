import { SECOND_MS } from '@topup/contract';
import type { Logger } from 'pino';

export interface PumpPlan<Item> {
  /** How many items may be under way at once. */
  capacity(): number;
  /** How often to look for work that another process wrote. */
  pollMs: number;
  claim(limit: number): Promise<Item[]>;
  run(item: Item): Promise<void>;
}

/** Claims work as slots come free, so one slow item holds up only its own slot. */
export class Pump<Item> {
  readonly #running = new Set<Promise<void>>();
  #claiming: Promise<void> | undefined;
  #isWoken = false;
  #mayHaveMore = false;
  #isStopped = false;
  #timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly plan: PumpPlan<Item>,
    private readonly log: Logger
  ) {}

  wake(): void {
    this.#isWoken = true;
    if (!this.#isStopped) this.#claiming ??= this.#claimAll();
  }

  /** Resolves once nothing is due or under way. */
  async drain(): Promise<void> {
    this.wake();
    await this.#idle();
  }

  async stop(): Promise<void> {
    this.#isStopped = true;
    await this.#idle();
    clearTimeout(this.#timer);
  }

  async #idle(): Promise<void> {
    while (this.#claiming || this.#running.size > 0) {
      await Promise.all([this.#claiming, ...this.#running]);
    }
  }

  async #claimAll(): Promise<void> {
    clearTimeout(this.#timer);
    let pauseMs = this.plan.pollMs;
    try {
      while (this.#isWoken) {
        // Lets wakes that come together share a claim, and timers run in between.
        await new Promise(setImmediate);
        this.#isWoken = false;
        const free = Math.max(this.plan.capacity() - this.#running.size, 0);
        if (this.#isStopped) break;
        const items = free > 0 ? await this.plan.claim(free) : [];
        this.#mayHaveMore = items.length === free;
        for (const item of items) this.#start(item);
        // A slot may have come free during the claim.
        this.#isWoken ||=
          this.#mayHaveMore && this.#running.size < this.plan.capacity();
      }
    } catch (err) {
      this.log.error({ err }, 'could not claim background work');
      pauseMs = SECOND_MS;
    }
    this.#claiming = undefined;
    this.#timer = setTimeout(() => this.wake(), pauseMs).unref();
  }

  #start(item: Item): void {
    const work = this.plan
      .run(item)
      .catch((err: unknown) =>
        this.log.error({ err }, 'background work failed')
      )
      .finally(() => {
        this.#running.delete(work);
        if (this.#mayHaveMore) this.wake();
      });
    this.#running.add(work);
  }
}

/** Does `work` again and again, with a pause after each run. */
export function repeating(
  work: () => Promise<void>,
  pollMs: number,
  log: Logger
): Pump<never> {
  const claim = () => work().then(() => []);
  return new Pump(
    { capacity: () => 1, pollMs, claim, run: async () => {} },
    log
  );
}
