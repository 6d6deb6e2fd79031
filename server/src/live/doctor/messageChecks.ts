import { randomUUID } from 'node:crypto';
import { postSigned, smsText } from '../../alarms/recipients';
import type { AlarmSettings } from '../../alarms/settings';
import { trialText } from '../../alarms/wording';
import type { Settings } from '../../settings';
import { callGateway } from '../../sms/sendSms';
import type { Outcome } from '../../util/callOnce';
import { failed, note, ok } from './check';
import type { Check, Result } from './check';

const NO_RECEIVER = 400;
const WRONG_LOGIN = [401, 403];

/** Kannel's answer while it has no link to an operator. */
const QUEUED = /^3: Queued/;

function answerOf(outcome: Outcome, setting: string) {
  if (!('cause' in outcome)) return outcome;
  const { code } = outcome.cause as { code?: unknown };
  const why = typeof code === 'string' ? ` (${code})` : '';
  throw new Error(
    outcome.hasConnected
      ? `${setting} gave no answer${why}.`
      : `There is no connection to ${setting}${why}.`
  );
}

function refusal(status: number): Result {
  return failed(
    WRONG_LOGIN.includes(status)
      ? 'The gateway refused SMS_USERNAME and SMS_PASSWORD.'
      : `SMS_URL answered HTTP ${status}.`
  );
}

/** Kannel checks the login before it misses the number, so this sends nothing. */
async function examineGateway({ sms }: Settings): Promise<Result> {
  const { status } = answerOf(await callGateway(sms, {}), 'SMS_URL');
  return status < 300 || status === NO_RECEIVER
    ? ok('It takes the login.')
    : refusal(status);
}

function recipientChecks(
  { sms, sellerName }: Settings,
  { phones, webhook, language }: AlarmSettings
): Check[] {
  const text = smsText(sellerName, [trialText(language)]);
  const checks = phones.map((to): Check => ({
    name: `Alerts to ${to}`,
    async run() {
      const answer = answerOf(await callGateway(sms, { to, text }), 'SMS_URL');
      if (answer.status >= 300) return refusal(answer.status);
      return QUEUED.test(answer.text)
        ? failed(
            'Kannel has no link to your SMS provider. Check its smsc group.'
          )
        : ok('The gateway took a test SMS. See that it arrives.');
    },
  }));
  if (webhook) {
    checks.push({
      name: 'Alerts by webhook',
      async run() {
        const trial = { type: 'alert.test', timestamp: new Date(), text };
        const outcome = await postSigned(webhook, randomUUID(), trial);
        const { status } = answerOf(outcome, 'ALERT_WEBHOOK_URL');
        return status < 300
          ? ok('It took a signed test.')
          : failed(`ALERT_WEBHOOK_URL answered HTTP ${status}.`);
      },
    });
  }
  return checks;
}

export function messageChecks(settings: Settings): Check[] {
  const nobody = note(
    'Nobody gets them. Set ALERT_PHONES or ALERT_WEBHOOK_URL.'
  );
  return [
    { name: 'SMS gateway', run: () => examineGateway(settings) },
    ...(settings.alarms
      ? recipientChecks(settings, settings.alarms)
      : [{ name: 'Alerts', run: () => nobody }]),
  ];
}
