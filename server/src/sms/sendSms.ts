import { SECOND_MS } from '@topup/contract';
import { callOnce } from '../util/callOnce';
import type { Outcome } from '../util/callOnce';

export interface SmsSettings {
  /** Kannel's /cgi-bin/sendsms. */
  url: string;
  username: string;
  password: string;
  sender?: string;
  /** Null turns the limit off. */
  dailyBudget: number | null;
  hourlyPerAddress: number | null;
}

const TIMEOUT_MS = 6 * SECOND_MS;

interface SmsFault {
  /** The gateway was reached and gave no answer. */
  mayHaveGone: boolean;
  cause: unknown;
}

/** Asks a Kannel-style gateway, which answers 202 once it has a message. */
export function callGateway(
  { url, username, password, sender }: SmsSettings,
  message: { to?: string; text?: string }
): Promise<Outcome> {
  const address = new URL(url);
  const fields = {
    username,
    password,
    ...message,
    ...(sender && { from: sender }),
  };
  for (const [name, value] of Object.entries(fields)) {
    address.searchParams.set(name, value);
  }
  return callOnce(address, TIMEOUT_MS);
}

export async function sendSms(
  settings: SmsSettings,
  to: string,
  text: string
): Promise<SmsFault | undefined> {
  const outcome = await callGateway(settings, { to, text });
  if ('cause' in outcome) {
    return { mayHaveGone: outcome.hasConnected, cause: outcome.cause };
  }
  if (outcome.status < 300) return undefined;
  const cause = new Error(`The SMS gateway answered ${outcome.status}`);
  return { mayHaveGone: false, cause };
}
