import { SECOND_MS } from '@topup/contract';
import { request } from 'undici';
import type { SmsSettings } from '../settings';

const TIMEOUT_MS = 6 * SECOND_MS;

/** Sends through a Kannel-style gateway, which answers 202 once it has the message. */
export async function sendSms(
  { url, username, password, sender }: SmsSettings,
  to: string,
  text: string
): Promise<void> {
  const address = new URL(url);
  const fields = {
    username,
    password,
    to,
    text,
    ...(sender && { from: sender }),
  };
  for (const [name, value] of Object.entries(fields)) {
    address.searchParams.set(name, value);
  }
  const { statusCode, body } = await request(address, {
    signal: AbortSignal.timeout(TIMEOUT_MS),
    reset: true,
  });
  await body.dump();
  if (statusCode >= 300) {
    throw new Error(`The SMS gateway answered ${statusCode}`);
  }
}
