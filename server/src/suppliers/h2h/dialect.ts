import type { Dialect } from '../port';
import { encode } from './encode';
import type { H2hSettings } from './encode';
import { unwrap } from './envelope';
import { referencesIn } from './naming';
import { readAccountReport, readReport } from './readReport';

export function h2h(settings: H2hSettings): Dialect {
  return {
    takesRepeatNumber: settings.repeatField !== null,
    hasBalance: settings.balancePath !== null,
    encode: (request) => encode(settings, request),
    readReply: (body, reading) =>
      reading
        ? readReport(unwrap(body), reading)
        : readAccountReport(unwrap(body)),
    openCallback({ query, body }) {
      const envelope = unwrap(body, query);
      const named = envelope.reference ?? referencesIn(envelope.text)[0] ?? '';
      if (!/^\d{1,15}$/.test(named)) return undefined;
      return {
        reference: Number(named),
        read: (reading) => readReport(envelope, reading),
      };
    },
  };
}
