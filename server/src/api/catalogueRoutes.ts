import { DEPOSIT_METHODS, SEARCH_MAX_LENGTH } from '@topup/contract';
import { z } from 'zod';
import { lookUpOwner } from '../bills/lookUpOwner';
import { catalogueTag, readCatalogue } from '../catalogue/readCatalogue';
import { readProducts, searchProducts } from '../catalogue/readProducts';
import type { Context } from '../context';
import { offeredMethods } from '../deposits/methods';
import type { Api } from './api';
import { code, destination, filter, optional, text } from './fields';
import { answers, category, product } from './models';
import { customerOf } from './signedIn';
import { slowAnswers, whenAnswered } from './slowAnswers';

const catalogue = z.object({
  categories: z.array(category),
  hiddenCategories: z.array(category),
  depositMethods: z.array(z.enum(DEPOSIT_METHODS)),
  sellerName: z.string(),
  supportContact: z.string(),
  site: z.object({
    links: z.array(z.object({ label: z.string(), url: z.string() })),
    announcement: z.object({ en: z.string(), id: z.string() }),
  }),
});

const productList = z.object({ products: z.array(product) });

const lookup = z.object({
  customerName: z.string(),
  tariff: z.string().nullable(),
  power: z.string().nullable(),
});

export function sellerDetails({ settings }: Context) {
  return {
    depositMethods: offeredMethods(settings.deposits),
    sellerName: settings.sellerName,
    supportContact: settings.supportContact,
  };
}

export function catalogueRoutes(api: Api, context: Context): void {
  const { db } = context;
  const seller = () => sellerDetails(context);

  api.get(
    '/catalogue',
    {
      schema: {
        querystring: z.object({ category: filter(code) }),
        response: {
          ...answers(z.union([catalogue, productList])),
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

  api.get(
    '/products',
    {
      schema: {
        querystring: z.object({ q: text(SEARCH_MAX_LENGTH) }),
        response: answers(productList),
      },
    },
    async ({ query }) => ({ products: await searchProducts(db, query.q) })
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
}
