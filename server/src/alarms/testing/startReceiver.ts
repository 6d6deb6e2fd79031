import { randomBytes } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { serveLocally } from '../../../../sandbox/src/serveLocally';

interface Received {
  id: string;
  type: string;
  text: string;
  data: Record<string, unknown>;
}

/** A seller's webhook, which takes only what the standard's own library verifies. */
export async function startReceiver() {
  const secret = `whsec_${randomBytes(32).toString('base64')}`;
  const received: Received[] = [];
  const behaviour = { status: 204 };
  const server = await serveLocally(async (_url, request) => {
    const headers = request.headers as Record<string, string>;
    const body = await text(request);
    try {
      const payload = new Webhook(secret).verify(body, headers) as Received;
      received.push({ ...payload, id: headers['webhook-id'] as string });
      return { status: behaviour.status, text: '' };
    } catch {
      return { status: 401, text: '' };
    }
  });
  return { ...server, secret, received, behaviour };
}
