import { SECOND_MS } from '@topup/contract';
import { Agent, request } from 'undici';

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

const CONNECT_TIMEOUT_MS = 3 * SECOND_MS;
const TIMEOUT_MS = 6 * SECOND_MS;

interface SmsFault {
  /** The gateway was reached and gave no answer. */
  mayHaveGone: boolean;
  cause: unknown;
}

/** Sends through a Kannel-style gateway, which answers 202 once it has the message. */
export async function sendSms(
  { url, username, password, sender }: SmsSettings,
  to: string,
  text: string
): Promise<SmsFault | undefined> {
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
  let hasConnected = false;
  const dispatcher = new Agent({ connect: { timeout: CONNECT_TIMEOUT_MS } });
  dispatcher.once('connect', () => (hasConnected = true));
  try {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const { statusCode, body } = await request(address, { dispatcher, signal });
    await body.dump();
    if (statusCode < 300) return undefined;
    const cause = new Error(`The SMS gateway answered ${statusCode}`);
    return { mayHaveGone: false, cause };
  } catch (cause) {
    return { mayHaveGone: hasConnected, cause };
  } finally {
    await dispatcher.destroy();
  }
}
