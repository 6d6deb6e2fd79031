import { z } from 'zod';
import type { Context } from '../context';
import type { Supplier } from '../suppliers/supplier';
import { Refusal } from '../util/errors';
import { secretsMatch } from '../util/secrets';
import { addressList } from './addressList';
import type { Api } from './api';
import { nothing } from './fields';
import { answers } from './models';
import { takeBodiesAsText } from './takeBodiesAsText';

/**
 * Most protocols do not sign callbacks, so the path's secret and the address guard it.
 * Deposit notices share the address, so whatever comes is answered with 200.
 */
export function supplierHook(hook: Api, context: Context): void {
  const { settle, questioner } = context;
  const callers = context.suppliers.map((supplier) => ({
    supplier,
    isItsAddress: addressList(supplier.settings.callbackAddresses),
  }));

  function callerOf(secret: string, ip: string): Supplier {
    const caller = callers.find(({ supplier }) =>
      secretsMatch(secret, supplier.settings.callbackSecret)
    );
    if (!caller?.isItsAddress(ip)) throw new Refusal('signature_invalid');
    return caller.supplier;
  }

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
      callerOf(params.secret, ip);
    },
    async handler({ params, ip, url, body, headers }) {
      const { id: supplierId, dialect } = callerOf(params.secret, ip);
      const query = /\?(.*)/s.exec(url)?.[1] ?? '';
      const callback = { query, body: String(body ?? ''), headers };
      if (dialect.isForged?.(callback)) throw new Refusal('signature_invalid');
      const news = dialect.openCallback(callback);
      if (
        news &&
        !(await settle({ ...news, supplierId, source: 'callback' }))
      ) {
        await questioner.hear(supplierId, news.reference, news.read);
      }
      return {};
    },
  });
}
