import type { CheckTerms, Dialect, Subject } from '../port';
import { unwrap } from '../text/envelope';
import type { Envelope } from '../text/envelope';
import { namedReference } from '../text/naming';
import { readAccountReport, readReport } from '../text/readReport';
import { codingOf } from './codes';
import { encode } from './encode';
import type { H2hSettings } from './encode';

const CHECKS: CheckTerms = { isResend: false, gapMs: 0, knownForMs: null };

function read(envelope: Envelope, subject: Subject) {
  return readReport(envelope, codingOf(envelope), subject);
}

export function h2h(settings: H2hSettings): Dialect {
  return {
    takesRepeatNumber: settings.repeatField !== null,
    hasBalance: settings.balancePath !== null,
    marksAsQuestion: () => false,
    checkTerms: () => CHECKS,
    encode: (request) => encode(settings, request),
    readReply: (body, request) =>
      'subject' in request
        ? read(unwrap(body), request.subject)
        : readAccountReport(unwrap(body)),
    openCallback({ query, body }) {
      const envelope = unwrap(body, query);
      const reference = namedReference(envelope);
      return reference === undefined
        ? undefined
        : { reference, read: (subject) => read(envelope, subject) };
    },
  };
}
