import { LRUCache } from 'lru-cache';
import { serveLocally } from './serveLocally';

const INBOXES_MAX = 50_000;
const TEXTS_KEPT = 100;

/** Answers as Kannel does, and keeps each number's last code and other messages in memory. */
export async function startSmsStandIn(password: string) {
  const codes = new LRUCache<string, string>({ max: INBOXES_MAX });
  const texts = new LRUCache<string, string[]>({ max: INBOXES_MAX });
  const textsTo = (phone: string) => texts.get(phone) ?? [];
  const server = await serveLocally(({ searchParams }) => {
    const { to, text = '', password: given } = Object.fromEntries(searchParams);
    if (given !== password) {
      return { status: 403, text: 'Authorization failed for sendsms' };
    }
    if (!to) return { status: 400, text: 'Missing receiver number' };
    const code = /^\d{6}/.exec(text)?.[0];
    if (code) codes.set(to, code);
    else texts.set(to, [...textsTo(to), text].slice(-TEXTS_KEPT));
    return { status: 202, text: '0: Accepted for delivery' };
  });
  return {
    ...server,
    textsTo,
    lastCodeFor: (phone: string) => codes.get(phone),
  };
}
