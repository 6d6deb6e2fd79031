import { createHmac } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@topup/contract';
import { secretsMatch } from '../../util/secrets';
import type { Dialect, Feed } from '../port';
import { readReference } from '../wire';
import { dataIn } from './data';
import {
  encode,
  isMeterLookup,
  isPostpaid,
  METER_LOOKUP_CODE,
  signedCall,
} from './encode';
import type { JsonSettings } from './encode';
import { readAccount, readOrder } from './read';

/** Far inside the 90 days after which a known reference buys again. */
const KNOWN_FOR_MS = 7 * DAY_MS;

function feedOf(settings: JsonSettings): Feed {
  const list = (cmd: string) =>
    signedCall(settings, '/price-list', 'pricelist', { cmd });
  return {
    parts: { prepaid: list('prepaid'), postpaid: list('pasca') },
    gapMs: 5 * MINUTE_MS,
    refusalIn(body) {
      const data = dataIn(body);
      return data && `rc ${data.rc ?? 'missing'}: ${data.message ?? 'no list'}`;
    },
  };
}

export function json(settings: JsonSettings): Dialect {
  const { webhookSecret } = settings;
  return {
    takesRepeatNumber: false,
    hasBalance: true,
    paysUnderInquiry: true,
    meterLookupCode: METER_LOOKUP_CODE,
    feed: feedOf(settings),
    marksAsQuestion: (subject) => isPostpaid(subject) || isMeterLookup(subject),
    // Nobody waits the minute that a question's check would need.
    checkTerms: (subject) =>
      subject.isQuestion
        ? null
        : {
            isResend: !isPostpaid(subject),
            gapMs: MINUTE_MS,
            knownForMs: KNOWN_FOR_MS,
          },
    prelude: (subject) =>
      subject.amount ? { ...subject, isQuestion: true } : undefined,
    encode: (request) => encode(settings, request),
    readReply: (body, request) =>
      'subject' in request
        ? readOrder(body, request.subject, request.kind === 'send')
        : readAccount(body),
    isForged({ body, headers }) {
      if (!webhookSecret) return false;
      const digest = createHmac('sha1', webhookSecret)
        .update(body)
        .digest('hex');
      return !secretsMatch(
        String(headers['x-hub-signature']),
        `sha1=${digest}`
      );
    },
    openCallback({ body }) {
      const reference = readReference(dataIn(body)?.ref_id);
      return reference === undefined
        ? undefined
        : { reference, read: (subject) => readOrder(body, subject, false) };
    },
  };
}
