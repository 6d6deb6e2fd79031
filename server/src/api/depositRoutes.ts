import { DEPOSIT_METHODS, IDEMPOTENCY_HEADER } from '@topup/contract';
import type { Deposit } from '@topup/contract';
import { z } from 'zod';
import type { Context } from '../context';
import type { Row } from '../db/tables';
import { cancelDeposit } from '../deposits/cancelDeposit';
import { createDeposit } from '../deposits/createDeposit';
import { findDeposit } from '../deposits/readDeposits';
import { listDeposits, showDeposits } from '../deposits/showDeposits';
import type { Api } from './api';
import { idParams, keyHeaders, pageOf, pageQuery, rupiah } from './fields';
import { answers, deposit } from './models';
import { customerOf } from './signedIn';

export function depositRoutes(api: Api, context: Context): void {
  const response = answers(deposit);
  const body = z.object({ amount: rupiah, method: z.enum(DEPOSIT_METHODS) });
  const shown = async (row: Row<'deposits'>) =>
    (await showDeposits(context, [row]))[0] as Deposit;

  api.post(
    '/deposits',
    { schema: { headers: keyHeaders, body, response } },
    (request) => {
      const key = request.headers[IDEMPOTENCY_HEADER];
      return createDeposit(
        context,
        customerOf(request),
        key,
        request.body
      ).then(shown);
    }
  );

  api.get(
    '/deposits',
    {
      schema: { querystring: pageQuery(1), response: answers(pageOf(deposit)) },
    },
    ({ session, query }) => listDeposits(context, session.userId, query)
  );

  api.get(
    '/deposits/:id',
    { schema: { params: idParams, response } },
    ({ session, params }) =>
      findDeposit(context.db, session.userId, params.id).then(shown)
  );

  api.post(
    '/deposits/:id/cancel',
    { schema: { params: idParams, response } },
    ({ session, params }) =>
      cancelDeposit(context, session.userId, params.id).then(shown)
  );
}
