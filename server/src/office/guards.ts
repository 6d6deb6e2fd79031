import type { FastifyRequest } from 'fastify';
import type { StaffSession } from '../staff/sessions';
import { secretsMatch } from '../util/secrets';
import { textsOf } from './readForm';

export const SECURITY_HEADERS = {
  'content-security-policy':
    "default-src 'none'; style-src 'self'; img-src 'self'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'",
  'cache-control': 'no-store',
  'referrer-policy': 'same-origin',
  'x-content-type-options': 'nosniff',
};

/** What the browser says of a post's origin. It also covers sign-in, which has no session yet. */
export function isFromAnotherSite({ headers, host }: FastifyRequest): boolean {
  const { origin, 'sec-fetch-site': site } = headers;
  if (site !== undefined) return site !== 'same-origin' && site !== 'none';
  if (origin === undefined) return false;
  return !URL.canParse(origin) || new URL(origin).host !== host;
}

/** An address to go back to, which is never outside the office. */
export function officeAddress(given = ''): string {
  return /^\/office([/?][!-~]*)?$/.test(given) ? given : '/office';
}

/** A post that no page of this session drew. */
export class ForeignForm extends Error {}

export function requireOwnForm(
  { body }: FastifyRequest,
  session?: StaffSession
): void {
  const { csrf = '' } = textsOf(body);
  if (!session || !secretsMatch(csrf, session.csrfToken))
    throw new ForeignForm();
}
