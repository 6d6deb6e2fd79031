import { DEPOSIT_METHODS } from '@topup/contract';
import { z } from 'zod';
import type { Context } from '../context';
import { orBusy } from '../db/commit';
import type { Api } from './api';
import {
  code,
  destination,
  filter,
  listOf,
  nothing,
  sellPriceBody,
} from './fields';
import { answers, category, product, savedPrice } from './models';
import { customerOf } from './signedIn';
import { lookUpOwner } from '../bills/lookUpOwner';
import { catalogueTag, readCatalogue, readProducts } from '../catalogue/readCatalogue';
import { listSavedPrices, removeSavedPrice, savePrice } from '../catalogue/savedPrices';

const catalogue = z.object({
  categories: z.array(category),
  depositMethods: z.array(z.enum(DEPOSIT_METHODS)),
  sellerName: z.string(),
  supportContact: z.string(),
});

const lookup = z.object({
  customerName: z.string(),
  tariff: z.string().nullable(),
  power: z.string().nullable(),
});

export function catalogueRoutes(api: Api, context: Context): void {
  api.get(
    '/catalogue',
    {
      schema: {
        querystring: z.object({ category: filter(code) }),
        response: {
          ...answers(
            z.union([catalogue, z.object({ products: z.array(product) })])
          ),
          304: z.undefined(),
        },
      },
    },
    async ({ query, headers }, reply) => {
      const tag = await catalogueTag(context);
      if (headers['if-none-match'] === tag) {
        return reply.header('etag', tag).status(304).send();
      }
      const answer = query.category
        ? { products: await readProducts(context, query.category) }
        : await readCatalogue(context);
      return reply.header('etag', tag).send(answer);
    }
  );

  api.post(
    '/lookups',
    {
      schema: {
        body: z.object({ categoryCode: code, destination }),
        response: answers(lookup),
      },
    },
    (request) => orBusy(lookUpOwner(context, customerOf(request), request.body))
  );

  api.get(
    '/selling-prices',
    { schema: { response: answers(listOf(savedPrice)) } },
    async ({ session }) => ({
      items: await listSavedPrices(context, session.userId),
    })
  );

  const params = z.object({ productCode: code });
  api.put(
    '/selling-prices/:productCode',
    { schema: { params, body: sellPriceBody, response: answers(savedPrice) } },
    ({ session, params: { productCode }, body }) =>
      savePrice(context, session.userId, productCode, body.sellPrice)
  );

  api.delete(
    '/selling-prices/:productCode',
    { schema: { params, response: answers(nothing) } },
    async ({ session, params: { productCode } }) => {
      await removeSavedPrice(context, session.userId, productCode);
      return {};
    }
  );
}
