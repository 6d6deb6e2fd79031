import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { FILE_MAX_BYTES } from '../catalogue/priceList/limits';

import { loadCatalogue } from '../catalogue/priceList/storedCatalogue';
import { writePriceList } from '../catalogue/priceList/writePriceList';
import type { Context } from '../context';
import { findStaffSession, signOutStaff } from '../staff/sessions';
import { notFound } from '../util/errors';
import { secretsMatch } from '../util/secrets';
import { OwnersOnly } from './access';
import { explain, tooLarge } from './explain';
import { isFromAnotherSite, SECURITY_HEADERS } from './guards';
import { addLanguageSwitch, languageOf } from './language';
import { PAGES } from './pages';
import { textsOf } from './readForm';
import { sendProblem } from './sendPage';
import { servePage } from './servePage';
import { addSignInRoutes, SESSION_COOKIE } from './signInRoutes';
import { FRAME_STRINGS } from './strings/frame';
import { STYLESHEET } from './view/stylesheet';

function refuseForm(reply: FastifyReply, { settings }: Context) {
  const text = FRAME_STRINGS[languageOf(reply.request)].notOurForm;
  return sendProblem(reply, { status: 403, text }, settings);
}

async function addStaffRoutes(app: FastifyInstance, context: Context) {
  const { settings } = context;
  // Before the body is read, so that a stranger can upload nothing.
  app.addHook('onRequest', async (request, reply) => {
    const token = request.cookies[SESSION_COOKIE];
    request.staff = token ? await findStaffSession(context, token) : undefined;
    if (!request.staff) return reply.redirect('/office/sign-in', 303);
    const { 'content-length': length, 'content-type': type } = request.headers;
    const isUpload = type?.startsWith('multipart/');
    if (isUpload && Number(length) > FILE_MAX_BYTES * 1.01) {
      return sendProblem(reply, tooLarge(languageOf(request)), settings);
    }
  });
  await app.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: { files: 1, fileSize: FILE_MAX_BYTES, fields: 10, fieldSize: 1000 },
  });
  app.addHook('preHandler', async ({ method, body, staff }, reply) => {
    if (method !== 'POST') return;
    const { csrf = '' } = textsOf(body);
    if (!staff || !secretsMatch(csrf, staff.csrfToken)) {
      return refuseForm(reply, context);
    }
  });

  for (const page of PAGES) servePage(app, context, page);

  app.get('/price-list.csv', async ({ staff }, reply) => {
    if (staff?.role !== 'owner') throw new OwnersOnly();
    const { products } = await loadCatalogue(context.db);
    return reply
      .type('text/csv; charset=utf-8')
      .header('content-disposition', 'attachment; filename="price-list.csv"')
      .send(writePriceList(products));
  });

  app.post('/sign-out', async ({ staff }, reply) => {
    if (staff) await signOutStaff(context, staff);
    return reply
      .clearCookie(SESSION_COOKIE, { path: '/office' })
      .redirect('/office/sign-in', 303);
  });

  app.get('/*', () => Promise.reject(notFound()));
}

async function addRoutes(app: FastifyInstance, context: Context) {
  const { settings, log } = context;
  await app.register(cookie);
  await app.register(formBody);
  app.decorateRequest('staff', undefined);
  app.setErrorHandler((error, request, reply) =>
    sendProblem(
      reply,
      explain(error, { log, language: languageOf(request) }),
      settings
    )
  );
  app.addHook('onRequest', async (request, reply) => {
    reply.headers(SECURITY_HEADERS);
    if (request.method === 'POST' && isFromAnotherSite(request)) {
      return refuseForm(reply, context);
    }
  });

  app.get('/style.css', (_request, reply) =>
    reply.type('text/css; charset=utf-8').send(STYLESHEET)
  );
  addLanguageSwitch(app);
  addSignInRoutes(app, context);
  await app.register((scope) => addStaffRoutes(scope, context));
}

/** The back office: pages for the seller's staff, with a sign-in of their own. */
export async function addOffice(app: FastifyInstance, context: Context) {
  await app.register((scope) => addRoutes(scope, context), {
    prefix: '/office',
  });
}
