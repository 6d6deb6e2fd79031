import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { SetupError } from '../server/src/util/errors';

/** Reads one byte past the limit and no more, which is enough to refuse the file. */
export function readLimited(path: string, maxBytes: number): Promise<Buffer> {
  return buffer(createReadStream(path, { end: maxBytes })).catch(
    (error: NodeJS.ErrnoException) => {
      throw new SetupError(`Cannot read ${path} (${error.code}).`);
    }
  );
}
