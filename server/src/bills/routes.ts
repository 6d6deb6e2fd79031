import { z } from 'zod';
import type { Context } from '../context';
import { orBusy } from '../db/commit';
import type { Api } from '../http/api';
import { code, destination, idParams } from '../http/fields';
import { answers, billInquiry } from '../http/models';
import { customerOf } from '../http/signedIn';
import { createInquiry, findInquiry, toInquiry } from './inquiries';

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
