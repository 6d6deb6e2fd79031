import { FileError } from '../../sheets/table';
import type { Phrase } from '../../util/errors';
import { FILE_MAX_MEGABYTES, PROBLEMS_SHOWN } from './limits';

/** One row's or cell's fault. Whoever knows the line adds it. */
export class Fault extends Error {}

/** The row is sound, but is not sold. The rest of the list loads. */
export class LeftOut {
  constructor(
    readonly reason: string,
    /** The word whose place staff can give. */
    readonly word?: string
  ) {}
}

/** The whole list is refused, and nothing has changed. */
export class PriceListError extends FileError {
  readonly problems: string[];

  constructor(problems: Phrase | string | string[]) {
    if (typeof problems === 'object' && 'en' in problems) {
      super(problems);
      this.problems = [problems.en];
      return;
    }
    const all = [problems].flat();
    const shown = all.slice(0, PROBLEMS_SHOWN);
    if (all.length > shown.length) {
      shown.push(`And ${all.length - shown.length} more problems.`);
    }
    super(shown.join('\n'));
    this.problems = shown;
  }
}

export function fileTooLarge(): PriceListError {
  return new PriceListError({
    en: `The file is larger than ${FILE_MAX_MEGABYTES} MB. Split it into several lists.`,
    id: `Berkas lebih besar dari ${FILE_MAX_MEGABYTES} MB. Pecah menjadi beberapa daftar.`,
  });
}

export function quote(text: string): string {
  return JSON.stringify(text.length > 40 ? `${text.slice(0, 40)}…` : text);
}
