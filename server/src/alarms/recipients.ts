import { SECOND_MS } from '@topup/contract';
import { Webhook } from 'standardwebhooks';
import type { Row } from '../db/tables';
import { sendSms } from '../sms/sendSms';
import type { SmsSettings } from '../sms/sendSms';
import { callOnce } from '../util/callOnce';
import type { Outcome } from '../util/callOnce';
import { keyedHash } from '../util/secrets';
import { keyOf } from './causes';
import type { AlarmSettings, WebhookSettings } from './settings';
import { describeEvent } from './wording';

export type StoredEvent = Row<'alarmEvents'>;

export interface Failure {
  /** It may have arrived, and its reader could not tell a second copy for one. */
  mayHaveGone: boolean;
  cause: unknown;
}

export interface Recipient {
  key: string;
  channel: 'sms' | 'webhook';
  /** Those of its untold events that go in the next message, oldest first. */
  choose(untold: StoredEvent[]): StoredEvent[];
  tell(events: StoredEvent[]): Promise<Failure | undefined>;
}

interface Settings {
  secret: string;
  sellerName: string;
  sms: SmsSettings;
}

/** Kannel cuts what is longer, unless it is set up to send several parts. */
const SMS_MAX_LENGTH = 160;
const SELLER_MAX_LENGTH = 20;
const WEBHOOK_TIMEOUT_MS = 10 * SECOND_MS;

export function smsText(sellerName: string, lines: string[]): string {
  const plainName = sellerName.normalize('NFKD').replace(/[^\w .&'-]/g, '');
  return `${plainName.slice(0, SELLER_MAX_LENGTH).trim()}: ${lines.join(' ')}`;
}

function phoneRecipient(
  { secret, sellerName, sms }: Settings,
  { language }: AlarmSettings,
  phone: string
): Recipient {
  const textOf = (events: StoredEvent[]) =>
    smsText(
      sellerName,
      events.map((event) => describeEvent(event, language))
    );
  return {
    key: keyedHash(secret, 'alarm recipient', phone),
    channel: 'sms',
    choose(untold) {
      // After a gateway's outage, only the latest word on each trouble is news.
      const latest = new Map(untold.map((event) => [keyOf(event), event]));
      const news = untold.filter((event) => latest.get(keyOf(event)) === event);
      return news.filter(
        (_, at) =>
          at === 0 || textOf(news.slice(0, at + 1)).length <= SMS_MAX_LENGTH
      );
    },
    tell: (events) => sendSms(sms, phone, textOf(events)),
  };
}

/** Signed as Standard Webhooks describes, with the real time of this try. */
export function postSigned(
  { url, secret }: WebhookSettings,
  id: string,
  payload: object
): Promise<Outcome> {
  const body = JSON.stringify(payload);
  const sentAt = new Date();
  const headers = {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(+sentAt / SECOND_MS)),
    'webhook-signature': new Webhook(secret).sign(id, sentAt, body),
  };
  return callOnce(url, WEBHOOK_TIMEOUT_MS, { headers, body });
}

function webhookRecipient(
  { secret, sellerName }: Settings,
  { language }: AlarmSettings,
  webhook: WebhookSettings
): Recipient {
  return {
    key: keyedHash(secret, 'alarm recipient', webhook.url),
    channel: 'webhook',
    // One at a time, so that a repeat has the same id and body.
    choose: (untold) => untold.slice(0, 1),
    async tell(events) {
      const event = events[0] as StoredEvent;
      const { id, type, createdAt, cause, subject, detail, figure } = event;
      const outcome = await postSigned(webhook, id, {
        type: `alert.${type}`,
        timestamp: createdAt,
        text: `${sellerName}: ${describeEvent(event, language)}`,
        data: { cause, subject, detail, figure, since: event.since },
      });
      if ('cause' in outcome)
        return { mayHaveGone: false, cause: outcome.cause };
      if (outcome.status < 300) return undefined;
      const refusal = new Error(`The webhook answered ${outcome.status}`);
      return { mayHaveGone: false, cause: refusal };
    },
  };
}

export function recipientsOf(
  settings: Settings,
  alarms: AlarmSettings
): Recipient[] {
  const { phones, webhook } = alarms;
  return [
    ...phones.map((phone) => phoneRecipient(settings, alarms, phone)),
    ...(webhook ? [webhookRecipient(settings, alarms, webhook)] : []),
  ];
}
