import { createPrivateKey, X509Certificate } from 'node:crypto';
import type { Server } from 'node:https';
import { createSecureContext } from 'node:tls';
import { isDeepStrictEqual } from 'node:util';
import { SECOND_MS } from '@topup/contract';
import type { Logger } from 'pino';
import type { Api } from '../api/api';
import type { Settings } from '../settings';
import { fileContents } from './environment';
import type { Environment } from './environment';

const REREAD_EVERY_MS = 2 * SECOND_MS;

export function readCertificate(env: Environment): Settings['tls'] {
  if (!env.has('TLS_CERT_FILE', 'TLS_KEY_FILE')) {
    if (!env.has('TRUSTED_PROXIES')) {
      env.problems.push(
        'TLS is missing: set TLS_CERT_FILE and TLS_KEY_FILE, or name the proxy that ends TLS in TRUSTED_PROXIES'
      );
    }
    return undefined;
  }
  const cert = env.required('TLS_CERT_FILE', fileContents);
  const key = env.required('TLS_KEY_FILE', fileContents);
  if (!cert || !key) return undefined;
  if (!isPair(cert, key)) {
    env.problems.push(
      'TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its key'
    );
  }
  return { cert, key };
}

function isPair(cert: Buffer, key: Buffer): boolean {
  try {
    createSecureContext({ cert, key });
    // OpenSSL takes a key of another type without a word, and then fails each handshake.
    return new X509Certificate(cert).checkPrivateKey(createPrivateKey(key));
  } catch {
    return false;
  }
}

/** A renewal writes two files, so the pair in use stays until the new ones belong together. */
export function followRenewals(
  app: Api,
  reread: () => Settings['tls'],
  log: Logger
): void {
  let inUse: Settings['tls'];
  let lastProblem: string | undefined;
  const timer = setInterval(() => {
    try {
      const read = reread();
      lastProblem = undefined;
      if (!read || isDeepStrictEqual(read, inUse)) return;
      (app.server as Server).setSecureContext(read);
      inUse = read;
      log.info('loaded the certificate');
    } catch (error) {
      const { message } = error as Error;
      if (message !== lastProblem) log.warn(message);
      lastProblem = message;
    }
  }, REREAD_EVERY_MS).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}
