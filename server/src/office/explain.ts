import { ERROR_STATUS, MINUTE_MS, SECOND_MS } from '@topup/contract';
import type { FastifyError } from 'fastify';
import type { Logger } from 'pino';
import {
  Fault,
  fileTooLarge,
  PriceListError,
} from '../catalogue/priceList/problems';
import { FileError } from '../sheets/table';
import { Refusal, StaffProblem } from '../util/errors';
import { bullets } from './view/parts';
import type { Content } from './view/parts';

export interface Explanation {
  status: number;
  text: Content;
}

/** `commit` wraps whatever its work throws. */
export function unwrap(error: unknown): unknown {
  const isWrapped = error instanceof Refusal && error.code === 'service_busy';
  return isWrapped ? (error.cause ?? error) : error;
}

function explainRefusal({ code, details, message }: Refusal): string {
  switch (code) {
    case 'not_found':
      return 'There is no such page or record.';
    case 'service_busy':
      return 'The database is busy or unreachable. Nothing was changed; try again.';
    case 'outcome_unknown':
      return 'The database did not answer, so this may or may not have been saved. Send the same form again: it takes effect only once.';
    case 'rate_limited': {
      const waitMs = (details.retryAfterSeconds ?? 0) * SECOND_MS;
      return `Too many wrong tries. Wait ${Math.ceil(waitMs / MINUTE_MS)} minutes.`;
    }
    default:
      return message;
  }
}

export function explain(thrown: unknown, log: Logger): Explanation {
  const error = unwrap(thrown);
  if (error instanceof StaffProblem || error instanceof Fault) {
    return { status: 422, text: error.message };
  }
  if (error instanceof PriceListError) {
    const text = ['Nothing was changed.', bullets(error.problems)];
    return { status: 422, text };
  }
  if (error instanceof FileError) {
    return { status: 422, text: `Nothing was changed. ${error.message}` };
  }
  const { statusCode = 500 } = error as FastifyError;
  if (statusCode === 413) return { status: 413, text: fileTooLarge().message };
  if (statusCode < 500) {
    return { status: statusCode, text: 'The form could not be read.' };
  }
  const status = thrown instanceof Refusal ? ERROR_STATUS[thrown.code] : 500;
  if (status >= 500) log.error({ err: thrown }, 'back office request failed');
  return {
    status,
    text:
      thrown instanceof Refusal
        ? explainRefusal(thrown)
        : 'Something went wrong. Reload the page to see how things stand.',
  };
}
