import {
  PAGE_SIZE_MAX,
  SEARCH_MAX_LENGTH,
  TRANSACTION_STATUSES,
} from '@topup/contract';
import { z } from 'zod';
import type { Context } from '../context';
import { listTransactions } from '../history/listTransactions';
import { readOverview } from '../history/overview';
import { recentDestinations } from '../history/recentDestinations';
import { findSale, setSellPrice } from '../history/sales';
import type { SaleRows } from '../history/sales';
import { salesReport } from '../history/salesReport';
import { listEntries } from '../history/statement';
import { toTransaction } from '../orders/toTransaction';
import type { Api } from './api';
import * as field from './fields';
import * as model from './models';

const { days, filter } = field;
const { answers } = model;

const historyQuery = field.pageQuery(2).extend({
  ...days.shape,
  status: filter(z.enum([...TRANSACTION_STATUSES, 'failed'])),
  category: filter(field.code),
  q: filter(field.text(SEARCH_MAX_LENGTH)),
  batches: filter(z.literal('grouped')),
  ids: filter(
    z
      .string()
      .transform((list) => list.split(','))
      .pipe(z.array(field.id).max(PAGE_SIZE_MAX))
  ),
});

function saleRoutes(api: Api, { db, now }: Context): void {
  const params = field.idParams;
  const body = field.sellPriceBody;
  const one = answers(model.transaction);
  const many = answers(model.transactionList);
  const asOne = ([row]: SaleRows) => toTransaction(row, now());
  const asMany = (rows: SaleRows) => ({
    transactions: rows.map((row) => toTransaction(row, now())),
  });

  api.get(
    '/transactions/:id',
    { schema: { params, response: one } },
    ({ session: { userId }, params: { id } }) =>
      findSale(db, { userId, id }).then(asOne)
  );
  api.patch(
    '/transactions/:id',
    { schema: { params, body, response: one } },
    ({ session: { userId }, params: { id }, body: { sellPrice } }) =>
      setSellPrice(db, { userId, id }, sellPrice, now()).then(asOne)
  );
  api.get(
    '/batches/:id',
    { schema: { params, response: many } },
    ({ session: { userId }, params: { id: batchId } }) =>
      findSale(db, { userId, batchId }).then(asMany)
  );
  api.patch(
    '/batches/:id',
    { schema: { params, body, response: many } },
    ({ session: { userId }, params: { id: batchId }, body: { sellPrice } }) =>
      setSellPrice(db, { userId, batchId }, sellPrice, now()).then(asMany)
  );
}

export function historyRoutes(api: Api, context: Context): void {
  saleRoutes(api, context);

  api.get(
    '/overview',
    { schema: { response: answers(model.overview) } },
    ({ session }) => readOverview(context, session.userId)
  );

  api.get(
    '/transactions',
    {
      schema: {
        querystring: historyQuery,
        response: answers(field.pageOf(model.listedSale)),
      },
    },
    ({ session, query }) => listTransactions(context, session.userId, query)
  );

  api.get(
    '/reports/sales',
    { schema: { querystring: days, response: answers(model.salesReport) } },
    ({ session, query }) => salesReport(context, session.userId, query)
  );

  api.get(
    '/recent-destinations',
    {
      schema: {
        querystring: z.object({
          category: field.code,
          product: field.code.optional(),
        }),
        response: answers(field.listOf(model.recentDestination)),
      },
    },
    async ({ session, query }) => ({
      items: await recentDestinations(context, session.userId, query),
    })
  );

  api.get(
    '/ledger',
    {
      schema: {
        querystring: field.pageQuery(1),
        response: answers(field.pageOf(model.ledgerEntry)),
      },
    },
    ({ session, query }) => listEntries(context, session.userId, query)
  );
}
