import {
  BATCH_MAX,
  IDEMPOTENCY_HEADER,
  PIN_LENGTH,
  SECOND_MS,
} from '@topup/contract';
import type { BatchRequest, OrderRequest, Transaction } from '@topup/contract';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { findListing } from '../catalogue/listings';
import type { Context } from '../context';
import { orBusy } from '../db/commit';
import { laneOf } from '../fulfilment/lanes';
import { checkSerials } from '../orders/checkSerials';
import { orderDesk } from '../orders/orderDesk';
import { resolveKey } from '../orders/orderKeys';
import { toTransaction } from '../orders/toTransaction';
import type { Workers } from '../workers/startWorkers';
import type { Api } from './api';
import {
  code,
  destination,
  digits,
  id,
  keyHeaders,
  optional,
  rupiah,
} from './fields';
import { answers, serialProblem, transaction, transactionList } from './models';

/** An order not decided by then is refused, well inside the app's 10 s. */
const PATIENCE_MS = 5 * SECOND_MS;

const payment = z.object({
  productCode: code,
  pin: digits(PIN_LENGTH),
  expectedPrice: optional(rupiah),
});

const orderBody = payment.extend({
  destination,
  zoneId: optional(destination),
  amount: optional(rupiah),
  inquiryId: optional(id),
  repeatOf: optional(id),
});

const destinations = z.array(destination).min(1).max(BATCH_MAX);

export function orderRoutes(
  api: Api,
  context: Context,
  workers: Workers
): void {
  const takeOrder = orderDesk(context);

  async function buy(
    reply: FastifyReply,
    key: string,
    body: Omit<OrderRequest, 'destination'> & Pick<BatchRequest, 'retryOf'>,
    typed: string | string[]
  ): Promise<Transaction[]> {
    const { session } = reply.request;
    const isBatch = Array.isArray(typed);
    const rows = await takeOrder(session, body.pin, {
      userId: session.userId,
      tokenHash: session.tokenHash,
      key,
      productCode: body.productCode,
      destinations: isBatch ? typed : [typed],
      isBatch,
      zoneId: body.zoneId,
      amount: body.amount,
      inquiryId: body.inquiryId,
      expectedPrice: body.expectedPrice,
      repeatOf: body.repeatOf,
      retryOf: body.retryOf,
      deadlineMs: performance.now() - reply.elapsedTime + PATIENCE_MS,
    });
    workers.wake(laneOf(rows.length));
    const now = context.now();
    return rows.map((row) => toTransaction(row, now));
  }

  api.post(
    '/orders',
    {
      config: { confirmsSession: true },
      schema: {
        headers: keyHeaders,
        body: orderBody,
        response: answers(transaction),
      },
    },
    async ({ headers, body }, reply) => {
      const [placed] = await buy(
        reply,
        headers[IDEMPOTENCY_HEADER],
        body,
        body.destination
      );
      return placed as Transaction;
    }
  );

  const response = answers(transactionList);
  api.post(
    '/orders/batch',
    {
      schema: {
        headers: keyHeaders,
        body: payment.extend({ destinations, retryOf: optional(id) }),
        response,
      },
    },
    async ({ headers, body }, reply) => ({
      transactions: await buy(
        reply,
        headers[IDEMPOTENCY_HEADER],
        body,
        body.destinations
      ),
    })
  );

  api.post(
    '/orders/batch/check',
    {
      schema: {
        body: z.object({ productCode: code, destinations }),
        response: answers(z.object({ problems: z.array(serialProblem) })),
      },
    },
    async ({ session, body }) => {
      const { db } = context;
      const listing = await orBusy(findListing(db, body.productCode));
      const { problems } = await orBusy(
        checkSerials(db, session.userId, listing, body.destinations)
      );
      return { problems };
    }
  );

  api.post(
    '/orders/resolve',
    { schema: { headers: keyHeaders, response } },
    async ({ session, headers }) => {
      const rows = await resolveKey(
        context,
        session.userId,
        headers[IDEMPOTENCY_HEADER]
      );
      return {
        transactions: rows.map((row) => toTransaction(row, context.now())),
      };
    }
  );
}
