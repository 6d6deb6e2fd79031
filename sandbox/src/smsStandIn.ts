import { LRUCache } from 'lru-cache';
import { serveLocally } from './serveLocally';

const INBOXES_MAX = 50_000;

/** Answers as Kannel does, and keeps each number's last code in memory. */
export async function startSmsStandIn(password: string) {
  const codes = new LRUCache<string, string>({ max: INBOXES_MAX });
  const server = await serveLocally(({ searchParams }) => {
    const { to, text = '', password: given } = Object.fromEntries(searchParams);
    if (given !== password) {
      return { status: 403, text: 'Authorization failed for sendsms' };
    }
    if (!to) return { status: 400, text: 'Missing receiver number' };
    codes.set(to, /\d{6}/.exec(text)?.[0]);
    return { status: 202, text: '0: Accepted for delivery' };
  });
  return { ...server, lastCodeFor: (phone: string) => codes.get(phone) };
}
