import { MARKUP_PERCENT_MAX, SELL_PRICE_MAX } from '@topup/contract';
import { z } from 'zod';
import {
  listSavedPrices,
  removeSavedPrice,
  savePrice,
} from '../catalogue/savedPrices';
import {
  listSellingRules,
  removeSellingRule,
  saveSellingRule,
} from '../catalogue/sellingRules';
import type { Context } from '../context';
import type { Api } from './api';
import {
  code,
  listOf,
  nothing,
  optional,
  rupiah,
  sellPriceBody,
} from './fields';
import { answers, savedPrice, sellingRule } from './models';

const figure = optional(rupiah.min(0).max(SELL_PRICE_MAX));

const ruleBody = z.strictObject({
  amount: figure,
  percent: optional(z.number().min(0).max(MARKUP_PERCENT_MAX).multipleOf(0.01)),
  roundTo: figure,
});

function savedPriceRoutes(api: Api, context: Context): void {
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

function ruleRoutes(api: Api, { db }: Context): void {
  api.get(
    '/selling-rules',
    { schema: { response: answers(listOf(sellingRule)) } },
    async ({ session }) => ({
      items: await listSellingRules(db, session.userId),
    })
  );

  const params = z.object({ scope: code });
  api.put(
    '/selling-rules/:scope',
    { schema: { params, body: ruleBody, response: answers(sellingRule) } },
    ({
      session,
      params: { scope },
      body: { amount = 0, percent = 0, roundTo },
    }) =>
      saveSellingRule(db, session.userId, {
        scope,
        amount,
        percent,
        roundTo: roundTo || 1,
      })
  );

  api.delete(
    '/selling-rules/:scope',
    { schema: { params, response: answers(nothing) } },
    async ({ session, params: { scope } }) => {
      await removeSellingRule(db, session.userId, scope);
      return {};
    }
  );
}

/** A shop's own prices. */
export function priceRoutes(api: Api, context: Context): void {
  savedPriceRoutes(api, context);
  ruleRoutes(api, context);
}
