import type { FastifyRequest } from 'fastify';
import type { Session } from '../accounts/sessions';
import type { Context } from '../context';
import { Refusal } from '../util/errors';
import { hashToken } from '../util/secrets';
import type { Api } from './api';

declare module 'fastify' {
  interface FastifyRequest {
    /** Only on routes behind requireSession. */
    session: Session;
  }
  interface FastifyContextConfig {
    /** The route checks for itself that its session has not ended. */
    confirmsSession?: boolean;
  }
}

/** Puts every route of `api` behind a bearer token. */
export function requireSession(api: Api, { sessions }: Context): void {
  api.decorateRequest('session');
  api.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ session: [] }] };
  });
  api.addHook('onRequest', async (request) => {
    const header = request.headers.authorization ?? '';
    const token = /^Bearer +(\S+)$/i.exec(header)?.[1];
    if (!token) throw new Refusal('session_invalid');
    const { confirmsSession } = request.routeOptions.config;
    const read = confirmsSession ? sessions.recall : sessions.read;
    request.session = await read(hashToken(token));
  });
}

/** The signed-in user, for routes that need a finished profile but take no PIN. */
export function customerOf({ session }: FastifyRequest): string {
  if (session.pinHash === null) throw new Refusal('profile_required');
  return session.userId;
}
