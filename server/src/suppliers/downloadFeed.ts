import { SECOND_MS } from '@topup/contract';
import { Agent, errors, request } from 'undici';
import type { Feed } from './port';
import { DIALECTS } from './settings';
import type { SupplierSettings } from './settings';
import { requestOptions } from './transport';

/** Inside the minute that stopping may take. */
const TIMEOUT_MS = 45 * SECOND_MS;

/** Longer than any refusal. */
const REFUSAL_MAX_BYTES = 4096;

/** Says why a feed could not be read, in words for staff. */
export class FeedFault extends Error {}

export interface FeedSource extends Feed {
  url: string;
}

export function feedSourceOf(
  settings: SupplierSettings
): FeedSource | undefined {
  if (settings.feedUrl) {
    const parts = { list: { path: '' } };
    return {
      url: settings.feedUrl,
      parts,
      gapMs: 0,
      refusalIn: () => undefined,
    };
  }
  const { feed } = DIALECTS[settings.dialect](settings);
  return feed && { ...feed, url: settings.url.replace(/\/+$/, '') };
}

export async function downloadFeed(
  source: FeedSource,
  part: string,
  maxBytes: number
): Promise<Buffer> {
  const call = source.parts[part] ?? { path: '' };
  const agent = new Agent({ maxResponseSize: maxBytes });
  try {
    const { statusCode, body } = await request(source.url + call.path, {
      ...requestOptions(call),
      dispatcher: agent,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const bytes = Buffer.from(await body.arrayBuffer());
    const refusal =
      bytes.length < REFUSAL_MAX_BYTES && source.refusalIn(bytes.toString());
    if (refusal) throw new FeedFault(`The supplier refused (${refusal}).`);
    if (statusCode !== 200)
      throw new FeedFault(`The supplier answered HTTP ${statusCode}.`);
    return bytes;
  } catch (error) {
    if (error instanceof FeedFault) throw error;
    // Its message could hold the address, and with it the seller's key.
    throw new FeedFault(
      error instanceof errors.ResponseExceededMaxSizeError
        ? `The feed is larger than ${maxBytes / 2 ** 20} MB.`
        : 'The supplier did not answer.'
    );
  } finally {
    await agent.destroy();
  }
}
