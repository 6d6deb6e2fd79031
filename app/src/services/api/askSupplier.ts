import {
  QUESTION_PATIENCE_MS,
  REQUEST_TIMEOUT_MS,
  RESPOND_ASYNC,
  SECOND_MS,
} from '@topup/contract';
import type { StillAsking } from '@topup/contract';
import { ApiError } from './ApiError';
import { callApi } from './client';

/** Called each time that the supplier has yet to answer. False gives the question up. */
export type KeepAsking = () => boolean;

/** The server gives up first, unless the question was closed and begun again meanwhile. */
const GIVE_UP_AFTER_MS = QUESTION_PATIENCE_MS + REQUEST_TIMEOUT_MS;

const isStillAsking = (reply: object): reply is StillAsking =>
  'status' in reply && reply.status === 'asking';

/**
 * For a question that buys nothing. The server holds each request a while, so
 * repeats need no pause. Once it is being asked, a lost request is repeated too.
 */
export async function askSupplier<Answer extends object>(
  path: string,
  body: object,
  keepAsking: KeepAsking = () => true
): Promise<Answer> {
  const endMs = Date.now() + GIVE_UP_AFTER_MS;
  const ask = () =>
    callApi<Answer | StillAsking>({
      method: 'POST',
      path,
      body,
      prefer: RESPOND_ASYNC,
    });
  let reply = await ask();
  let failure = new ApiError('service_busy');
  while (isStillAsking(reply)) {
    if (!keepAsking() || Date.now() >= endMs) throw failure;
    try {
      reply = await ask();
      failure = new ApiError('service_busy');
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'unreachable'))
        throw error;
      failure = error;
      await new Promise<void>((resolve) => setTimeout(resolve, SECOND_MS));
    }
  }
  return reply;
}
