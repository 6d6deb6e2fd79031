import { deepStrictEqual } from 'node:assert';
import type { Socket } from 'node:net';
import compress from '@fastify/compress';
import serveFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import { SECOND_MS, SERVER_TIME_HEADER } from '@topup/contract';
import fastify, { LogController } from 'fastify';
import type { FastifyBaseLogger, FastifyServerOptions } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import type { Context } from '../context';
import { notFound } from '../util/errors';
import { answerError } from './answerErrors';
import type { Api } from './api';

const BODY_MAX_BYTES = 64 * 1024;

function createServer({ settings, log }: Context): Api {
  const options: FastifyServerOptions = {
    loggerInstance: log as FastifyBaseLogger,
    // Fastify's own lines hold the URL, and so hook secrets and search terms.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (logger) => logger,
    frameworkErrors: answerError,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: BODY_MAX_BYTES,
    requestTimeout: 60 * SECOND_MS,
    routerOptions: { maxParamLength: 256 },
    return503OnClosing: false,
    ...(settings.tls && { https: settings.tls }),
  };
  return fastify(options).withTypeProvider();
}

/** Clients send a JSON content type with no body on routes that take none. */
function allowEmptyJson(app: Api): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body: string, done) =>
      body === '' ? done(null, undefined) : parseJson(request, body, done)
  );
}

function addHeadersAndLog(app: Api, { now, settings }: Context): void {
  const headers = {
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
    ...(settings.mode === 'live' && {
      'strict-transport-security': 'max-age=31536000',
    }),
  };
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, now().toISOString());
    // Kept alive, a connection that was busy would hold up a stop for over a minute.
    if (!app.server.listening) reply.header('connection', 'close');
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    const line = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      userId: request.session?.userId,
    };
    request.log.info(line, 'request');
    done();
  });
}

/** Clients open spare connections. Node counts one that has sent nothing as busy, and a stop would wait over a minute for it. */
function closeUnusedConnections(app: Api, { settings }: Context): void {
  const open = new Set<Socket>();
  app.server.on(
    settings.tls ? 'secureConnection' : 'connection',
    (socket: Socket) => {
      open.add(socket.once('close', () => open.delete(socket)));
    }
  );
  app.addHook('preClose', (done) => {
    for (const socket of open) if (socket.bytesRead === 0) socket.destroy();
    done();
  });
}

/** Too slow for live mode. Every test runs in a sandbox, so each checks the schemas that it meets. */
function strictJson(schema: ZodType) {
  return (answer: unknown) => {
    const json = JSON.stringify(answer);
    const sent: unknown = JSON.parse(json);
    deepStrictEqual(
      sent,
      schema.parse(sent),
      'An answer has a field that its schema lacks'
    );
    return json;
  };
}

/** The HTTP server with all that its routes share, and the browser app. */
export async function buildApp(context: Context): Promise<Api> {
  const app = createServer(context);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler<ZodType>(({ schema }) =>
    context.settings.mode === 'sandbox' ? strictJson(schema) : JSON.stringify
  );
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => Promise.reject(notFound()));
  allowEmptyJson(app);
  addHeadersAndLog(app, context);
  closeUnusedConnections(app, context);

  await app.register(compress, {
    encodings: ['gzip'],
    threshold: 2048,
    globalDecompression: false,
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Top Up Marketplace', version: '1' },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      },
    },
    // A route with no schema is a page, not part of the API.
    transform: (route) =>
      route.schema?.response
        ? jsonSchemaTransform(route)
        : { url: route.url, schema: { hide: true } },
    transformObject: jsonSchemaTransformObject,
  });
  const { browserDir: root } = context.settings;
  if (root) await app.register(serveFiles, { root });
  return app;
}
