import { z } from 'zod';
import { raiseAlert } from '../alerts/raiseAlert';
import type { Context } from '../context';
import { receiveNotice } from '../payments/receiveNotice';
import { Refusal } from '../util/errors';
import { secretsMatch } from '../util/secrets';
import { storable } from '../util/storable';
import type { Api } from './api';
import { answers } from './models';
import { takeBodiesAsText } from './takeBodiesAsText';

const APP_MAX_LENGTH = 200;

const words = (maxLength?: number) =>
  z
    .string()
    .nullish()
    .transform((value) => storable(value ?? '', maxLength).trim());

/** ISO 8601, where no zone means Jakarta's, or the seconds or milliseconds since 1970. */
function readTime(value: string | number | null | undefined): Date | undefined {
  const text = String(value ?? '').trim();
  if (/^\d{10}(\d{3})?$/.test(text))
    return new Date(Number(text.padEnd(13, '0')));
  const iso = /^(\d{4}-\d\d-\d\d)[T ]([\d:.]+) ?(Z|[+-]\d\d:?\d\d)?$/.exec(
    text
  );
  const at = iso && new Date(`${iso[1]}T${iso[2]}${iso[3] ?? '+07:00'}`);
  return at && !Number.isNaN(+at) ? at : undefined;
}

const notice = z.object({
  app: z.string().transform((app) => storable(app, APP_MAX_LENGTH).trim()),
  title: words(),
  text: words(),
  // A forwarder may never retry, so a time that cannot be read loses no payment.
  at: z.union([z.string(), z.number()]).nullish().transform(readTime),
  account: words(APP_MAX_LENGTH),
});

const receipt = z.object({
  status: z.enum(['credited', 'unmatched', 'dismissed', 'ignored']),
});

/**
 * A forwarder's template may paste a notification into its JSON as it is. Line
 * breaks do no harm, but a payer's quotation marks could add a second `text`.
 */
function parseTemplate(body: unknown): unknown {
  const json = String(body).replace(/[\r\n\t]/g, ' ');
  try {
    const parsed: unknown = JSON.parse(json);
    const names = [...json.matchAll(/("(?:[^"\\]|\\.)*")( *:)?/gs)].flatMap(
      ([, name = '', colon]) => (colon ? [JSON.parse(name) as string] : [])
    );
    const known = names.filter((name) => Object.hasOwn(notice.shape, name));
    return new Set(known).size === known.length ? parsed : body;
  } catch {
    return body;
  }
}

export function noticeHook(hook: Api, context: Context): void {
  takeBodiesAsText(hook);
  const settings = context.settings.deposits.notices;
  if (!settings) return;
  hook.post(
    '/hooks/notices',
    {
      schema: { body: notice, response: answers(receipt) },
      attachValidation: true,
      async onRequest({ headers }) {
        const token = /^Bearer\s+(.*)$/i.exec(headers.authorization ?? '')?.[1];
        if (!secretsMatch(token ?? '', settings.secret)) {
          throw new Refusal('signature_invalid');
        }
      },
      async preValidation(request) {
        request.body = parseTemplate(request.body) as typeof request.body;
      },
    },
    async ({ body, validationError }) => {
      if (validationError) {
        const alert = {
          kind: 'notice_unread',
          detail: 'Its JSON is broken',
        } as const;
        await raiseAlert(context.db, alert, context.now());
        throw validationError;
      }
      return { status: await receiveNotice(context, settings, body) };
    }
  );
}
