import type { FastifyRequest } from 'fastify';
import { sessionReader } from '../accounts/sessions';
import type { Session } from '../accounts/sessions';
import type { Context } from '../context';
import { orBusy } from '../db/commit';
import { Refusal } from '../errors';
import type { Api } from './api';

declare module 'fastify' {
  interface FastifyRequest {
    /** Only on routes behind requireSession. */
    session: Session;
  }
}

/** Puts every route of `api` behind a bearer token. */
export function requireSession(api: Api, context: Context): void {
  const readSession = sessionReader(context);
  api.decorateRequest('session');
  api.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ session: [] }] };
  });
  api.addHook('onRequest', async (request) => {
    const header = request.headers.authorization ?? '';
    const token = /^Bearer +(\S+)$/i.exec(header)?.[1];
    if (!token) throw new Refusal('session_invalid');
    request.session = await orBusy(readSession(token));
  });
}

/** The signed-in user, for routes that need a finished profile but take no PIN. */
export function customerOf({ session }: FastifyRequest): string {
  if (session.pinHash === null) throw new Refusal('profile_required');
  return session.userId;
}
