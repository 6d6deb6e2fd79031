import { z } from 'zod';
import type { Context } from '../context';
import { Refusal } from '../util/errors';
import { secretsMatch } from '../util/secrets';
import { addressList } from './addressList';
import type { Api } from './api';
import { nothing } from './fields';
import { answers } from './models';
import { takeBodiesAsText } from './takeBodiesAsText';

/**
 * The protocol does not sign callbacks, so the path's secret and the address guard it.
 * Deposit notices share the address, so whatever comes is answered with 200.
 */
export function supplierHook(hook: Api, context: Context): void {
  const { supplier, settle, questioner, settings } = context;
  const { callbackSecret, callbackAddresses } = settings.supplier;
  const isSupplier = addressList(callbackAddresses);

  takeBodiesAsText(hook);
  hook.route({
    method: ['GET', 'POST'],
    url: '/hooks/supplier/:secret',
    schema: {
      params: z.object({ secret: z.string() }),
      response: answers(nothing),
    },
    exposeHeadRoute: false,
    async onRequest({ params, ip }) {
      if (!secretsMatch(params.secret, callbackSecret) || !isSupplier(ip)) {
        throw new Refusal('signature_invalid');
      }
    },
    async handler({ url, body }) {
      const callback = supplier.dialect.openCallback({
        query: /\?(.*)/s.exec(url)?.[1] ?? '',
        body: String(body ?? ''),
      });
      if (callback && !(await settle({ ...callback, source: 'callback' }))) {
        await questioner.hear(callback.reference, callback.read);
      }
      return {};
    },
  });
}
