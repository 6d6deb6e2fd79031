import {
  MINUTE_MS,
  NAME_MAX_LENGTH,
  PROBLEM_MAX_LENGTH,
  UNPAID_SALES_MAX,
} from '@topup/contract';
import { z } from 'zod';
import { spendTry } from '../accounts/rateLimit';
import type { Context } from '../context';
import { listCustomerNames, nameCustomer } from '../counter/customerNames';
import { closeDay } from '../counter/dayClose';
import { exportSales } from '../counter/exportSales';
import { reportProblem } from '../counter/problems';
import { listUnpaid, markUnpaid } from '../counter/unpaid';
import { toTransaction } from '../orders/toTransaction';
import type { Api } from './api';
import { date, days, id, idParams, line, listOf } from './fields';
import * as model from './models';

const { answers } = model;

const EXPORTS_PER_MINUTE = 10;

const period = z
  .object({ from: date, to: date })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: 'must not be before from',
  });

const exportQuery = days.extend({
  language: z.enum(['en', 'id']).default('en'),
  utcOffsetMinutes: z.coerce.number().int().min(-720).max(840).default(420),
});

function noteRoutes(api: Api, context: Context): void {
  const { db, now } = context;

  api.get(
    '/customers',
    { schema: { response: answers(listOf(model.customerName)) } },
    async ({ session }) => ({
      items: await listCustomerNames(db, session.userId),
    })
  );
  api.put(
    '/transactions/:id/customer',
    {
      schema: {
        params: idParams,
        body: z.object({ name: line(NAME_MAX_LENGTH) }),
        response: answers(model.customerName),
      },
    },
    ({ session: { userId }, params, body }) =>
      nameCustomer(db, { userId, id: params.id }, body.name)
  );

  api.get(
    '/unpaid',
    { schema: { response: answers(listOf(model.unpaidSale)) } },
    async ({ session }) => ({ items: await listUnpaid(db, session.userId) })
  );
  api.patch(
    '/unpaid',
    {
      schema: {
        body: z.object({
          ids: z.array(id).min(1).max(UNPAID_SALES_MAX),
          isUnpaid: z.boolean(),
        }),
        response: answers(model.transactionList),
      },
    },
    async ({ session, body }) => {
      const rows = await markUnpaid(context, session.userId, body);
      return { transactions: rows.map((row) => toTransaction(row, now())) };
    }
  );

  api.post(
    '/transactions/:id/problems',
    {
      schema: {
        params: idParams,
        body: z.object({ text: line(PROBLEM_MAX_LENGTH, 1) }),
        response: answers(model.transaction),
      },
    },
    async ({ session: { userId }, params, body }) =>
      toTransaction(
        await reportProblem(context, { userId, id: params.id }, body.text),
        now()
      )
  );
}

/** What a shop notes about its sales, and its reports. */
export function counterRoutes(api: Api, context: Context): void {
  const { db, now } = context;
  noteRoutes(api, context);

  api.get(
    '/reports/close',
    { schema: { querystring: period, response: answers(model.dayClose) } },
    ({ session, query }) => closeDay(context, session.userId, query)
  );

  api.get(
    '/reports/sales.csv',
    { schema: { querystring: exportQuery, response: answers(z.string()) } },
    async ({ session: { userId }, query }, reply) => {
      await spendTry(
        db,
        {
          key: `export:${userId}`,
          allowed: EXPORTS_PER_MINUTE,
          windowMs: MINUTE_MS,
        },
        now()
      );
      const csv = await exportSales(db, userId, query);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', 'attachment; filename="sales.csv"')
        .send(csv);
    }
  );
}
