import { z } from 'zod';
import type { Context } from '../context';
import { Refusal } from '../util/errors';
import { addressList } from './addressList';
import type { Api } from './api';
import { nothing } from './fields';
import { answers } from './models';
import { secretsMatch } from '../util/secrets';
import { recordAnswer } from '../bills/questions';
import { readReply } from '../suppliers/h2h/readReport';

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
