import { createHmac, hash, sign, verify } from 'node:crypto';
import { HOUR_MS } from '@topup/contract';

export interface SignedCall {
  /** Everything after the host and port. */
  path: string;
  body: string;
  timestamp: string;
}

export function snapTime(at: Date): string {
  return `${new Date(+at + 7 * HOUR_MS).toISOString().slice(0, 19)}+07:00`;
}

/** Parsing it again would change escapes and long numbers. */
function bodyHash(body: string): string {
  const minified = body.replace(/("(?:[^"\\]|\\.)*")|\s+/gs, '$1');
  return hash('sha256', minified, 'hex');
}

export function hmacOf(
  { path, body, timestamp }: SignedCall,
  token: string,
  secret: string
): Buffer {
  return createHmac('sha512', secret)
    .update(`POST:${path}:${token}:${bodyHash(body)}:${timestamp}`)
    .digest();
}

export function tokenText(clientId: string, timestamp: string): string {
  return `${clientId}|${timestamp}`;
}

export function tokenlessText({ path, body, timestamp }: SignedCall): string {
  return `POST:${path}:${bodyHash(body)}:${timestamp}`;
}

export function rsaSign(text: string, privateKey: string): string {
  return sign('sha256', Buffer.from(text), privateKey).toString('base64');
}

export function decodeSignature(signature: string): Buffer {
  const isHex = /^([0-9a-f]{2}){64,}$/i.test(signature);
  return Buffer.from(signature, isHex ? 'hex' : 'base64');
}

export function isRsaSigned(text: string, signature: Buffer, key: string) {
  return verify('sha256', Buffer.from(text), key, signature);
}
