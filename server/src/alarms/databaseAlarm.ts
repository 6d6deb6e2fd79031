import { randomUUID } from 'node:crypto';
import type { DbAndClock } from '../db/database';
import { later } from '../util/time';
import type { Trouble } from './causes';
import { retryGapMs } from './deliver';
import { storeAlarm } from './keepWatch';
import type { Recipient, StoredEvent } from './recipients';
import { whileAbsent, whilePresent } from './step';
import type { Alarm } from './step';

const TROUBLE: Trouble = { cause: 'database_down', subject: '' };

interface Untold {
  recipient: Recipient;
  event: StoredEvent;
  failures: number;
  doubts: number;
  dueAt: Date;
}

/**
 * The one alarm that cannot be kept in the database. It is raised from memory, and
 * stored once the database is back, so that its all-clear goes the usual way.
 */
export class DatabaseAlarm {
  #alarm: Alarm | undefined;
  #untold: Untold[] = [];

  constructor(
    private readonly parts: DbAndClock,
    private readonly recipients: Recipient[]
  ) {}

  async noteDown(): Promise<void> {
    const now = this.parts.now();
    const { alarm, event } = whilePresent(this.#alarm, TROUBLE, now);
    this.#alarm = alarm;
    if (event) {
      const stored = { ...event, serial: 0, id: randomUUID() };
      const untried = { event: stored, failures: 0, doubts: 0, dueAt: now };
      this.#untold = this.recipients.map((recipient) => ({
        ...untried,
        recipient,
      }));
    }
    const due = this.#untold.filter(({ dueAt }) => dueAt <= now);
    await Promise.all(due.map((untold) => this.#tell(untold)));
  }

  /** The database is up if `work` succeeds, and `work` sees when the outage ended. */
  async tryDatabase<Result>(work: () => Promise<Result>): Promise<Result> {
    const before = this.#alarm;
    const after = before && whileAbsent(before, this.parts.now()).alarm;
    if (before?.isPresent && after?.toldAt)
      await storeAlarm(this.parts.db, after);
    const result = await work();
    this.#alarm = after;
    return result;
  }

  async #tell(untold: Untold): Promise<void> {
    const failure = await untold.recipient.tell([untold.event]);
    if (failure) {
      untold.dueAt = later(this.parts.now(), retryGapMs(failure, untold));
      untold[failure.mayHaveGone ? 'doubts' : 'failures'] += 1;
    } else {
      this.#untold = this.#untold.filter((other) => other !== untold);
    }
  }
}
