import {
  createHmac,
  hash,
  randomBytes,
  randomInt,
  timingSafeEqual,
} from 'node:crypto';

export function keyedHash(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret)
    .update(parts.join('\n'))
    .digest('base64url');
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function secretsMatch(given: string, expected: string): boolean {
  return timingSafeEqual(
    hash('sha256', given, 'buffer'),
    hash('sha256', expected, 'buffer')
  );
}

function randomFrom(alphabet: string, length: number): string {
  return Array.from(
    { length },
    () => alphabet[randomInt(alphabet.length)]
  ).join('');
}

export function randomDigits(length: number): string {
  return randomFrom('0123456789', length);
}

/** Read aloud to support, so it has no look-alike characters. */
export function newReference(prefix: string): string {
  return prefix + randomFrom('23456789ABCDEFGHJKMNPQRSTVWXYZ', 9);
}
