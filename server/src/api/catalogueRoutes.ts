import { DEPOSIT_METHODS } from '@topup/contract';
import { z } from 'zod';
import { lookUpOwner } from '../bills/lookUpOwner';
import {
  catalogueTag,
  readCatalogue,
  readProducts,
} from '../catalogue/readCatalogue';
import {
  listSavedPrices,
  removeSavedPrice,
  savePrice,
} from '../catalogue/savedPrices';
import type { Context } from '../context';
import { offeredMethods } from '../deposits/methods';
import type { Api } from './api';
import {
  code,
  destination,
  filter,
  listOf,
  nothing,
  optional,
  sellPriceBody,
  text,
} from './fields';
import { answers, category, product, savedPrice } from './models';
import { customerOf } from './signedIn';
import { slowAnswers, whenAnswered } from './slowAnswers';

const catalogue = z.object({
  categories: z.array(category),
  hiddenCategories: z.array(category),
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
  const { db, settings } = context;
  const seller = () => ({
    depositMethods: offeredMethods(settings.deposits),
    sellerName: settings.sellerName,
    supportContact: settings.supportContact,
  });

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
      const tag = await catalogueTag(db, seller());
      if (headers['if-none-match'] === tag) {
        return reply.header('etag', tag).status(304).send();
      }
      const answer = query.category
        ? { products: await readProducts(db, query.category) }
        : await readCatalogue(db, seller());
      return reply.header('etag', tag).send(answer);
    }
  );

  api.post(
    '/lookups',
    {
      schema: {
        body: z.object({
          categoryCode: code,
          operator: optional(text(100)),
          destination,
        }),
        response: slowAnswers(lookup),
      },
    },
    (request, reply) =>
      whenAnswered(reply, (waitMs) =>
        lookUpOwner(context, customerOf(request), request.body, waitMs)
      )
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
