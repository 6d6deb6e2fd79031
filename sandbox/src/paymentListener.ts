import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';

/** Posts a payment to the hook, signed as a seller's listener would sign it. */
export function postPayment(
  serverUrl: string,
  hookSecret: string,
  payment: object
): Promise<Response> {
  const body = JSON.stringify(payment);
  const messageId = randomUUID();
  const sentAt = new Date();
  return fetch(`${serverUrl}/hooks/payments`, {
    method: 'POST',
    body,
    headers: {
      'content-type': 'application/json',
      'webhook-id': messageId,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
      'webhook-signature': new Webhook(hookSecret).sign(
        messageId,
        sentAt,
        body
      ),
    },
  });
}
