import { z } from 'zod';
import { createInquiry, findInquiry, toInquiry } from '../bills/inquiries';
import type { Context } from '../context';
import type { Api } from './api';
import { code, destination, idParams } from './fields';
import { answers, billInquiry } from './models';
import { customerOf } from './signedIn';
import { slowAnswers, whenAnswered } from './slowAnswers';

export function billRoutes(api: Api, context: Context): void {
  const response = answers(billInquiry);
  const body = z.object({ billerCode: code, customerId: destination });

  api.post(
    '/inquiries',
    { schema: { body, response: slowAnswers(billInquiry) } },
    (request, reply) =>
      whenAnswered(reply, (waitMs) =>
        createInquiry(context, customerOf(request), request.body, waitMs)
      )
  );

  api.get(
    '/inquiries/:id',
    { schema: { params: idParams, response } },
    async ({ session, params }) =>
      toInquiry(await findInquiry(context.db, session.userId, params.id))
  );
}
