import { z } from 'zod';
import type { Context } from '../context';
import { Refusal } from '../errors';
import { addressList } from '../http/addressList';
import type { Api } from '../http/api';
import { nothing } from '../http/fields';
import { answers } from '../http/models';
import { secretsMatch } from '../util/secrets';
import { recordAnswer } from './askSupplier';
import { readReply } from './readReply';

const callback = z.object({
  refid: z.string().regex(/^\d{1,15}$/, 'must be the refID of an order'),
  message: z.string().default(''),
  status: z.string().default(''),
  statuscode: z.string().default(''),
});

/** The protocol does not sign callbacks, so the path's secret and the address guard it. */
export function supplierHook(api: Api, context: Context): void {
  const { callbackSecret, callbackAddresses } = context.settings.supplier;
  const isSupplier = addressList(callbackAddresses);

  api.get(
    '/hooks/supplier/:secret',
    {
      schema: {
        params: z.object({ secret: z.string() }),
        querystring: callback,
        response: answers(nothing),
      },
      exposeHeadRoute: false,
      async onRequest({ params, ip }) {
        if (!secretsMatch(params.secret, callbackSecret) || !isSupplier(ip)) {
          throw new Refusal('signature_invalid');
        }
      },
    },
    async ({ query: { refid, ...fields } }) => {
      const reference = Number(refid);
      const answer = new URLSearchParams(fields).toString();
      const report = readReply(answer, 'callback', reference);
      const isOrder = await context.settle({
        reference,
        report,
        source: 'callback',
      });
      if (!isOrder && report.outcome !== 'pending') {
        await recordAnswer(context, reference, answer);
      }
      return {};
    }
  );
}
