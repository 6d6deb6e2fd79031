import type { Language } from '@topup/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { officeAddress } from './guards';
import { textsOf } from './readForm';

const LANGUAGE_COOKIE = 'office_language';
const KEPT_SECONDS = 365 * 24 * 3600;

function isLanguage(code?: string): code is Language {
  return code === 'en' || code === 'id';
}

function acceptedLanguages(header = ''): string[] {
  return header
    .split(',')
    .map((range) => ({
      code: /^\s*([a-z]*)/i.exec(range)?.[1]?.toLowerCase() ?? '',
      weight: Number(/;\s*q=([\d.]+)/i.exec(range)?.[1] ?? 1),
    }))
    .filter(({ weight }) => weight > 0)
    .sort((a, b) => b.weight - a.weight)
    .map(({ code }) => code);
}

/** What was chosen with the switch, or else what the browser prefers. */
export function languageOf({ cookies, headers }: FastifyRequest): Language {
  const accepted = acceptedLanguages(headers['accept-language']);
  // An error can come before the cookies are read.
  return [cookies?.[LANGUAGE_COOKIE], ...accepted].find(isLanguage) ?? 'en';
}

export function addLanguageSwitch(app: FastifyInstance): void {
  app.get('/language', (request, reply) => {
    const { to, back } = textsOf(request.query);
    if (isLanguage(to)) {
      reply.setCookie(LANGUAGE_COOKIE, to, {
        path: '/office',
        maxAge: KEPT_SECONDS,
      });
    }
    return reply.redirect(officeAddress(back), 303);
  });
}
