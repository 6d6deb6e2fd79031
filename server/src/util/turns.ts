import { Refusal } from './errors';

const LINE_MAX = 256;

/** Runs the work for each key one at a time, in order of arrival. */
export class Turns {
  readonly #lines = new Map<string, (() => void)[]>();

  async take<Result>(
    key: string,
    work: () => Promise<Result>
  ): Promise<Result> {
    const line = this.#lines.get(key);
    if (!line) {
      this.#lines.set(key, []);
    } else if (line.length >= LINE_MAX) {
      throw new Refusal('rate_limited', { retryAfterSeconds: 1 });
    } else {
      await new Promise<void>((start) => line.push(start));
    }
    try {
      return await work();
    } finally {
      const startNext = this.#lines.get(key)?.shift();
      if (startNext) startNext();
      else this.#lines.delete(key);
    }
  }
}
