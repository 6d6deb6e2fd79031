import type { Dialect } from '../port';
import { unwrap } from '../text/envelope';
import { namedReference } from '../text/naming';
import { encode } from './encode';
import type { IrsSettings } from './encode';
import { readAccount, readOrder } from './read';

export function irs(settings: IrsSettings): Dialect {
  return {
    takesRepeatNumber: true,
    hasBalance: false,
    marksAsQuestion: () => true,
    checkTerms: () => null,
    encode: (request) => encode(settings, request),
    readReply: (body, request) =>
      'subject' in request
        ? readOrder(settings, unwrap(body), request.subject)
        : readAccount(settings, unwrap(body)),
    openCallback({ query, body }) {
      const envelope = unwrap(body, query);
      const reference = namedReference(envelope);
      return reference === undefined
        ? undefined
        : {
            reference,
            read: (subject) => readOrder(settings, envelope, subject),
          };
    },
  };
}
