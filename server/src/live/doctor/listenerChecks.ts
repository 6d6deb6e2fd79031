import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { DAY_MS } from '@topup/contract';
import { explainListenFault } from '../../server';
import type { Settings } from '../../settings';
import { jakartaDate } from '../../util/time';
import { failed, note, ok } from './check';
import type { Check, Result } from './check';

const RENEW_WITHIN_MS = 14 * DAY_MS;

function examineCertificate({ tls }: Settings): Result {
  if (!tls) return note('It is the proxy’s, and was not tried.');
  const { validFrom, validTo, subjectAltName } = new X509Certificate(tls.cert);
  const [from, until] = [new Date(validFrom), new Date(validTo)];
  const leftMs = +until - Date.now();
  if (leftMs < 0)
    return failed(`TLS_CERT_FILE expired on ${jakartaDate(until)}.`);
  if (+from > Date.now())
    return failed(`TLS_CERT_FILE is not valid before ${jakartaDate(from)}.`);
  if (!subjectAltName)
    return note('It has no subjectAltName, without which phones refuse it.');
  const validity = `For ${subjectAltName}, until ${jakartaDate(until)}.`;
  return leftMs < RENEW_WITHIN_MS
    ? note(`${validity} Renew it.`)
    : ok(validity);
}

async function examinePort({ host, port }: Settings): Promise<Result> {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    const fault = error as NodeJS.ErrnoException;
    if (fault.code !== 'EADDRINUSE') throw explainListenFault(fault, port);
    return note(`${port} is in use, which is right only if topup is running.`);
  }
  await once(server.close(), 'close');
  return ok(`${port} is free on ${host}.`);
}

export function listenerChecks(settings: Settings): Check[] {
  return [
    { name: 'Certificate', run: () => examineCertificate(settings) },
    { name: 'Port', run: () => examinePort(settings) },
  ];
}
