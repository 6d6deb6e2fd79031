import { parseMobile, toE164 } from '@topup/contract';
import type { AlarmSettings } from '../alarms/settings';
import { hookSecret, oneOf, outsideUrl, refuse } from './environment';
import type { Environment } from './environment';

function phoneList(value: string): string[] {
  const phones = value
    .split(/[,;]/)
    .filter((typed) => typed.trim())
    .map(parseMobile);
  return phones.length > 0 && phones.every((phone) => phone !== null)
    ? [...new Set(phones.map(toE164))]
    : refuse('must list Indonesian mobile numbers, separated by commas');
}

export function readAlarms(env: Environment): AlarmSettings | undefined {
  const language = env.optional('ALERT_LANGUAGE', oneOf('id', 'en')) ?? 'id';
  const phones = env.optional('ALERT_PHONES', phoneList) ?? [];
  const webhook = env.has('ALERT_WEBHOOK_URL', 'ALERT_WEBHOOK_SECRET')
    ? {
        url: env.required('ALERT_WEBHOOK_URL', outsideUrl),
        secret: env.required('ALERT_WEBHOOK_SECRET', hookSecret),
      }
    : undefined;
  return phones.length > 0 || webhook
    ? { phones, webhook, language }
    : undefined;
}
