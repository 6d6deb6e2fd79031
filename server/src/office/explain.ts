import { ERROR_STATUS, MINUTE_MS, SECOND_MS } from '@topup/contract';
import type { Language } from '@topup/contract';
import type { FastifyError } from 'fastify';
import type { Logger } from 'pino';
import {
  Fault,
  fileTooLarge,
  PriceListError,
} from '../catalogue/priceList/problems';
import { FileError } from '../sheets/table';
import { Refusal, StaffProblem } from '../util/errors';
import { OwnersOnly } from './access';
import { ForeignForm } from './guards';
import { FRAME_STRINGS } from './strings/frame';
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

function explainRefusal(
  { code, details, message }: Refusal,
  language: Language
): string {
  const words = FRAME_STRINGS[language];
  switch (code) {
    case 'not_found':
      return words.noSuchPage;
    case 'service_busy':
      return words.busy;
    case 'outcome_unknown':
      return words.outcomeUnknown;
    case 'rate_limited': {
      const waitMs = (details.retryAfterSeconds ?? 0) * SECOND_MS;
      return words.tooManyTries(Math.ceil(waitMs / MINUTE_MS));
    }
    default:
      return message;
  }
}

export function tooLarge(language: Language): Explanation {
  return {
    status: 413,
    text: fileTooLarge().phrase?.[language],
  };
}

export function explain(
  thrown: unknown,
  { log, language }: { log: Logger; language: Language }
): Explanation {
  const words = FRAME_STRINGS[language];
  const error = unwrap(thrown);
  if (error instanceof OwnersOnly)
    return { status: 403, text: words.ownersOnly };
  if (error instanceof ForeignForm)
    return { status: 403, text: words.notOurForm };
  if (error instanceof StaffProblem) {
    return { status: 422, text: error.phrase[language] };
  }
  if (error instanceof Fault) return { status: 422, text: error.message };
  if (error instanceof FileError) {
    const rows =
      error instanceof PriceListError ? bullets(error.problems) : error.message;
    return {
      status: 422,
      text: [words.nothingChanged, ' ', error.phrase?.[language] ?? rows],
    };
  }
  const { statusCode = 500 } = error as FastifyError;
  if (statusCode === 413) return tooLarge(language);
  if (statusCode < 500) {
    return { status: statusCode, text: words.unreadableForm };
  }
  const status = thrown instanceof Refusal ? ERROR_STATUS[thrown.code] : 500;
  if (status >= 500) log.error({ err: thrown }, 'back office request failed');
  return {
    status,
    text:
      thrown instanceof Refusal
        ? explainRefusal(thrown, language)
        : words.unexpected,
  };
}
