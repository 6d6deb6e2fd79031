import { SECOND_MS } from '@topup/contract';
import { Agent, request } from 'undici';

const CONNECT_TIMEOUT_MS = 3 * SECOND_MS;
const ANSWER_MAX_BYTES = 64 * 1024;

export type Outcome =
  | { status: number; text: string }
  /** Without a connection, the request cannot have arrived. */
  | { hasConnected: boolean; cause: unknown };

/** One request on a connection of its own. With `post` it is a POST. */
export async function callOnce(
  url: URL | string,
  timeoutMs: number,
  post?: { headers: Record<string, string>; body: string }
): Promise<Outcome> {
  let hasConnected = false;
  const dispatcher = new Agent({
    connect: { timeout: CONNECT_TIMEOUT_MS },
    maxResponseSize: ANSWER_MAX_BYTES,
  });
  dispatcher.once('connect', () => (hasConnected = true));
  try {
    const { statusCode, body } = await request(url, {
      ...(post && { ...post, method: 'POST' }),
      dispatcher,
      signal: AbortSignal.timeout(timeoutMs),
    });
    // The status stands, whatever becomes of the words after it.
    return { status: statusCode, text: await body.text().catch(() => '') };
  } catch (cause) {
    return { hasConnected, cause };
  } finally {
    await dispatcher.destroy();
  }
}
