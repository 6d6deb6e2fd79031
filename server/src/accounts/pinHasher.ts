import { availableParallelism } from 'node:os';
import { hash, verify } from '@node-rs/argon2';
import { MINUTE_MS } from '@topup/contract';
import { LRUCache } from 'lru-cache';
import { Refusal } from '../util/errors';
import { hashToken, newToken } from '../util/secrets';

/** The library's default algorithm is argon2id. */
export const ARGON2_COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

const REMEMBER_MS = 15 * MINUTE_MS;
const REMEMBERED_MAX = 100_000;

/** About three seconds of work. Past it, refusing at once beats timing out. */
const WAITING_MAX = 200 * Math.min(availableParallelism(), 4);

export interface PinVerdict {
  /** The stored hash that the verdict is about. */
  pinHash: string;
  isRight: boolean;
  /** Call only once the guess is counted, or answer times would give free guesses. */
  remember(): void;
}

/** Argon2 for the first use of a PIN, then a keyed digest in memory for some minutes. */
export class PinHasher {
  readonly #secret: Buffer;
  readonly #digestKey = newToken();
  readonly #digests = new LRUCache<string, string>({
    max: REMEMBERED_MAX,
    ttl: REMEMBER_MS,
  });
  #waiting = 0;

  constructor(secret: string) {
    this.#secret = Buffer.from(secret);
  }

  hash(pin: string): Promise<string> {
    return this.#slowly(() =>
      hash(pin, { ...ARGON2_COST, secret: this.#secret })
    );
  }

  async verify(pinHash: string, pin: string): Promise<PinVerdict> {
    const digest = hashToken(this.#digestKey + pinHash + pin);
    const remembered = this.#digests.get(pinHash);
    // A wrong guess must be as quick as the right one, or it would be overtaken.
    const isRight = remembered
      ? remembered === digest
      : await this.#slowly(() =>
          verify(pinHash, pin, { secret: this.#secret })
        );
    const remember = () => void this.#digests.set(pinHash, digest);
    return { pinHash, isRight, remember };
  }

  async #slowly<Result>(work: () => Promise<Result>): Promise<Result> {
    if (this.#waiting >= WAITING_MAX) throw new Refusal('service_busy');
    this.#waiting += 1;
    try {
      return await work();
    } finally {
      this.#waiting -= 1;
    }
  }
}
