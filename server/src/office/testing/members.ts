import Fastify from 'fastify';
import { afterAll, beforeAll } from 'vitest';
import type { TestSandbox } from '../../../../sandbox/src/testing/startTestSandbox';
import type { Role } from '../../db/tables';
import { addStaff } from '../../staff/accounts';
import { addOffice } from '../routes';

export async function newMember(
  { context }: TestSandbox,
  username: string,
  role?: Role
) {
  const password = `${username}-password`;
  await addStaff(context.db, username, password, new Date(), role);
  return { username, password };
}

/** The office as live mode serves it, on a sandbox's data, with every route that Fastify was given. */
export function useLiveOffice(sandbox: TestSandbox) {
  const live = { url: '', routes: [] as [method: string, path: string][] };
  const app = Fastify({ forceCloseConnections: true });
  app.addHook('onRoute', ({ method, url }) => {
    for (const each of [method].flat())
      live.routes.push([each, url.replace('/office', '')]);
  });
  beforeAll(async () => {
    const { context } = sandbox;
    await addOffice(app, {
      ...context,
      settings: { ...context.settings, mode: 'live' },
    });
    live.url = await app.listen({ host: '127.0.0.1', port: 0 });
  });
  afterAll(() => app.close());
  return live;
}
