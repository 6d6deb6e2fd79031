import { destination, pino } from 'pino';
import type { DestinationStream, Logger } from 'pino';

/**
 * A database error quotes row values and a network error its URL, so only the
 * kind of error and where it arose are kept.
 */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code, constraint } = error as { code?: string; constraint?: string };
  return {
    type: error.constructor.name,
    code,
    constraint,
    message: error.message.replace(/".*"|https?:\S+|\d{6,}/gs, '…'),
    stack: error.stack?.split('\n').filter((line) => /^\s+at /.test(line)),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}

/** A write for every request would cost a tenth of the order rate. */
export function bufferedStdout(): DestinationStream {
  const stream = destination({
    sync: true,
    minLength: 4096,
    periodicFlush: 200,
  });
  process.once('exit', () => stream.flushSync());
  return stream;
}

export function createLog(level: string, stream?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, stream);
}
