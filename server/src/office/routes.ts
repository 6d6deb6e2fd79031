import cookie from '@fastify/cookie';
import formBody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { FILE_MAX_BYTES } from '../catalogue/priceList/limits';
import type { Context } from '../context';
import { owesCode } from '../staff/sessions';
import { notFound } from '../util/errors';
import { addCodeRoutes } from './codeRoutes';
import { explain, tooLarge } from './explain';
import {
  ForeignForm,
  isFromAnotherSite,
  requireOwnForm,
  SECURITY_HEADERS,
} from './guards';
import { addLanguageSwitch, languageOf } from './language';
import { DOWNLOADS, PAGES } from './pages';
import { sendProblem } from './sendPage';
import { serveDownload, servePage } from './servePage';
import { addSignInRoutes, sendToSignIn, sessionOf } from './signInRoutes';
import { STYLESHEET } from './view/stylesheet';

async function addStaffRoutes(app: FastifyInstance, context: Context) {
  const { settings } = context;
  // Before the body is read, so that a stranger can upload nothing.
  app.addHook('onRequest', async (request, reply) => {
    const session = await sessionOf(context, request);
    if (!session || owesCode(settings, session))
      return sendToSignIn(reply, session);
    request.staff = session;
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
  app.addHook('preHandler', async (request) => {
    if (request.method === 'POST') requireOwnForm(request, request.staff);
  });

  for (const page of PAGES) servePage(app, context, page);
  for (const download of DOWNLOADS) serveDownload(app, context, download);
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
      throw new ForeignForm();
    }
  });

  app.get('/style.css', (_request, reply) =>
    reply.type('text/css; charset=utf-8').send(STYLESHEET)
  );
  addLanguageSwitch(app);
  addSignInRoutes(app, context);
  addCodeRoutes(app, context);
  await app.register((scope) => addStaffRoutes(scope, context));
}

/** The back office: pages for the seller's staff, with a sign-in of their own. */
export async function addOffice(app: FastifyInstance, context: Context) {
  await app.register((scope) => addRoutes(scope, context), {
    prefix: '/office',
  });
}
