import { DEPOSIT_METHODS, isBankMethod } from '@topup/contract';
import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import { raiseAlert } from '../alerts/raiseAlert';
import { accountKey } from '../banks/accountKey';
import type { Context } from '../context';
import { hearPayment } from '../payments/receivePayment';
import { Refusal } from '../util/errors';
import { storable } from '../util/storable';
import type { Api } from './api';
import { date, rupiah, text } from './fields';
import { answers } from './models';
import { takeBodiesAsText } from './takeBodiesAsText';

const NOTE_MAX_LENGTH = 200;

/** Free text from a bank statement is never a reason to turn money away. */
const note = z
  .string()
  .transform((value) => storable(value, NOTE_MAX_LENGTH))
  .nullish();

const notice = z.object({
  id: text(200).min(1),
  method: z.enum(DEPOSIT_METHODS),
  amount: rupiah.min(1).max(1e12),
  paidAt: date,
  account: note,
  reference: note,
  payer: note,
});

const receipt = z.object({
  status: z.enum(['credited', 'unmatched', 'dismissed']),
});

export function paymentHook(hook: Api, { db, now, settings }: Context): void {
  const webhook = new Webhook(settings.deposits.hookSecret);

  // The signature covers the exact bytes, so it is checked before they are parsed.
  takeBodiesAsText(hook);
  hook.addHook('preValidation', async (request) => {
    try {
      const headers = request.headers as Record<string, string>;
      request.body = webhook.verify(String(request.body ?? ''), headers);
    } catch (error) {
      // Signed, but not JSON: validation refuses it by name.
      if (!(error instanceof SyntaxError))
        throw new Refusal('signature_invalid');
    }
  });

  hook.post(
    '/hooks/payments',
    {
      schema: { body: notice, response: answers(receipt) },
      attachValidation: true,
    },
    async ({ body, headers, validationError }) => {
      if (validationError) {
        // Money may have moved, so staff hear of it even though it is refused.
        const detail = `webhook-id ${String(headers['webhook-id']).slice(0, NOTE_MAX_LENGTH)}`;
        await raiseAlert(db, { kind: 'payment_unreadable', detail }, now());
        throw validationError;
      }
      const account = isBankMethod(body.method)
        ? accountKey(body.account ?? '')
        : '';
      const report = { ...body, key: body.id, account };
      const { status } = await hearPayment({ db, now }, 'hook', report);
      return { status };
    }
  );
}
