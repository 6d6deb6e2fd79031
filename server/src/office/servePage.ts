import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { actionOfForm } from '../staff/auditLog';
import { notFound, Refusal } from '../util/errors';
import { isUuid } from '../util/identifiers';
import { explain, unwrap } from './explain';
import type { Page, Visit } from './page';
import { AlreadyDone } from './perform';
import { textsOf } from './readForm';
import { sendPage } from './sendPage';
import { sentence } from './view/format';
import { message } from './view/parts';

function visitOf(context: Context, request: FastifyRequest): Visit {
  if (!request.staff) throw new Refusal('session_invalid');
  const { file } = (request.body ?? {}) as { file?: unknown };
  return {
    ...context,
    staff: request.staff,
    id: textsOf(request.params).id ?? '',
    query: textsOf(request.query),
    form: textsOf(request.body),
    upload: Buffer.isBuffer(file) ? file : undefined,
  };
}

/** Read from the audit log, so that "done" is only ever said of what was done. */
async function doneNotice({ db, query: { done = '', again } }: Visit) {
  if (!isUuid(done)) return null;
  const action = await actionOfForm(db, done);
  if (!action) return null;
  return again
    ? message(
        'waiting',
        `That form had already been sent (${action}). Nothing more was done.`
      )
    : message('good', `${sentence(action)}.`);
}

function goOn(reply: FastifyReply, address: string, outcome: object) {
  const { pathname, searchParams } = new URL(address, 'http://office');
  searchParams.delete('again');
  for (const [name, value] of Object.entries(outcome)) {
    searchParams.set(name, value);
  }
  return reply.redirect(`${pathname}?${searchParams}`, 303);
}

export function servePage(app: FastifyInstance, context: Context, page: Page) {
  const { settings, log } = context;
  const actions = new Map(Object.entries(page.actions ?? {}));

  app.get(page.path, async (request, reply) => {
    const visit = visitOf(context, request);
    const view = await page.render(visit);
    return sendPage(reply, view, settings, await doneNotice(visit));
  });

  const options = { bodyLimit: page.bodyLimitBytes };
  app.post(page.path, options, async (request, reply) => {
    const visit = visitOf(context, request);
    const action = actions.get(visit.form.action ?? '');
    if (!action) {
      if (!page.hasPreview) throw notFound();
      return sendPage(reply, await page.render(visit), settings);
    }
    const done = visit.form.formId;
    try {
      const path = await action(visit);
      return goOn(reply, path ? `/office${path}` : request.url, { done });
    } catch (error) {
      if (unwrap(error) instanceof AlreadyDone) {
        return goOn(reply, request.url, { done, again: 'yes' });
      }
      const { status, text } = explain(error, log);
      const view = await page.render(visit);
      return sendPage(reply.code(status), view, settings, message('bad', text));
    }
  });
}
