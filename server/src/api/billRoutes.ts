import { z } from 'zod';
import type { Context } from '../context';
import { orBusy } from '../db/commit';
import type { Api } from './api';
import { code, destination, idParams } from './fields';
import { answers, billInquiry } from './models';
import { customerOf } from './signedIn';
import { createInquiry, findInquiry, toInquiry } from '../bills/inquiries';

export function billRoutes(api: Api, context: Context): void {
  const response = answers(billInquiry);
  const body = z.object({ billerCode: code, customerId: destination });

  api.post('/inquiries', { schema: { body, response } }, async (request) =>
    toInquiry(
      await orBusy(createInquiry(context, customerOf(request), request.body))
    )
  );

  api.get(
    '/inquiries/:id',
    { schema: { params: idParams, response } },
    async ({ session, params }) =>
      toInquiry(await findInquiry(context.db, session.userId, params.id))
  );
}
