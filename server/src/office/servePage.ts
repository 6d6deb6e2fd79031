import { formatRupiah } from '@topup/contract';
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  RouteShorthandOptions,
} from 'fastify';
import type { Context } from '../context';
import { actionOfForm } from '../staff/auditLog';
import { takeDraft } from '../staff/sessions';
import { notFound, Refusal } from '../util/errors';
import { isUuid } from '../util/identifiers';
import { actionsFor, mayOpen, OwnersOnly } from './access';
import { explain, unwrap } from './explain';
import { ForeignForm } from './guards';
import { languageOf } from './language';
import type { Download, Page, Visit } from './page';
import { AlreadyDone } from './perform';
import { textsOf } from './readForm';
import { sendPage } from './sendPage';
import { FRAME_STRINGS } from './strings/frame';
import { actionText } from './view/format';
import { message } from './view/parts';

function visitOf(
  context: Context,
  request: FastifyRequest,
  page?: Page
): Visit {
  const { staff } = request;
  if (!staff) throw new Refusal('session_invalid');
  const language = languageOf(request);
  const { file } = (request.body ?? {}) as { file?: unknown };
  return {
    ...context,
    staff,
    isOwner: staff.role === 'owner',
    may: (action) =>
      page !== undefined && actionsFor(staff.role, page).has(action),
    language,
    rupiah: (amount) => formatRupiah(amount, language),
    id: textsOf(request.params).id ?? '',
    query: textsOf(request.query),
    form: textsOf(request.body),
    upload: Buffer.isBuffer(file) ? file : undefined,
  };
}

/** Read from the audit log, so that "done" is only ever said of what was done. */
async function doneNotice({ db, language, query }: Visit) {
  const { done = '', again } = query;
  if (!isUuid(done)) return null;
  const action = await actionOfForm(db, done);
  if (!action) return null;
  const text = actionText(action, language);
  return again
    ? message('waiting', FRAME_STRINGS[language].alreadySent(text))
    : message('good', `${text}.`);
}

function goOn(reply: FastifyReply, address: string, outcome: object) {
  const { pathname, searchParams } = new URL(address, 'http://office');
  searchParams.delete('again');
  for (const [name, value] of Object.entries(outcome)) {
    searchParams.set(name, value);
  }
  return reply.redirect(`${pathname}?${searchParams}`, 303);
}

/** Before the body is read. */
function admitting(page: Pick<Page, 'isOpenToSupport'>) {
  return async ({ staff }: FastifyRequest) => {
    if (!staff || !mayOpen(staff.role, page)) throw new OwnersOnly();
  };
}

export function serveDownload(
  app: FastifyInstance,
  context: Context,
  download: Download
) {
  app.get(
    download.path,
    { onRequest: admitting({}) },
    async (request, reply) => {
      const { fileName, csv } = await download.write(visitOf(context, request));
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${fileName}"`)
        .send(csv);
    }
  );
}

export function servePage(app: FastifyInstance, context: Context, page: Page) {
  const { settings } = context;
  const onRequest = admitting(page);

  async function drawAgain(reply: FastifyReply, visit: Visit, error: unknown) {
    const { status, text } = explain(error, visit);
    const view = await page.render(visit);
    return sendPage(reply.code(status), view, settings, message('bad', text));
  }

  app.get(page.path, { onRequest }, async (request, reply) => {
    const visit = visitOf(context, request, page);
    const draft = await takeDraft(visit.db, visit.staff, request.url);
    const view = await page.render({ ...visit, form: draft ?? {} });
    const notice = draft
      ? message('waiting', FRAME_STRINGS[visit.language].notSentYet)
      : await doneNotice(visit);
    return sendPage(reply, view, settings, notice);
  });

  const options: RouteShorthandOptions = {
    onRequest,
    bodyLimit: page.bodyLimitBytes,
    // A tab that was left open holds the token of an earlier session, and its typing is kept.
    errorHandler(error, request, reply) {
      if (!(error instanceof ForeignForm) || !request.staff) throw error;
      const visit = visitOf(context, request, page);
      return drawAgain(reply, { ...visit, upload: undefined }, error);
    },
  };
  app.post(page.path, options, async (request, reply) => {
    const visit = visitOf(context, request, page);
    const name = visit.form.action ?? '';
    const action = actionsFor(visit.staff.role, page).get(name);
    if (!action) {
      if (actionsFor('owner', page).has(name)) throw new OwnersOnly();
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
      return drawAgain(reply, visit, error);
    }
  });
}
