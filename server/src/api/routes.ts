import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context';
import type { Workers } from '../workers/startWorkers';
import { accountRoutes, signInRoutes } from './accountRoutes';
import type { Api } from './api';
import { billRoutes } from './billRoutes';
import { catalogueRoutes } from './catalogueRoutes';
import { counterRoutes } from './counterRoutes';
import { depositRoutes } from './depositRoutes';
import { historyRoutes } from './historyRoutes';
import { answers } from './models';
import { noticeHook } from './noticeHook';
import { orderRoutes } from './orderRoutes';
import { paymentHook } from './paymentHook';
import { priceRoutes } from './priceRoutes';
import { requireSession } from './signedIn';
import { siteRoutes } from './siteRoutes';
import { snapHook } from './snapHook';
import { supplierHook } from './supplierHook';

const health = z.object({
  status: z.literal('ok'),
  mode: z.enum(['sandbox', 'live']),
});

export function addRoutes(app: Api, context: Context, workers: Workers): void {
  app.get('/openapi.json', async () => app.swagger());
  app.get('/health', { schema: { response: answers(health) } }, async () => {
    await sql`select 1`.execute(context.db);
    return { status: 'ok' as const, mode: context.settings.mode };
  });
  signInRoutes(app, context);
  siteRoutes(app, context);
  app.register(async (hook: Api) => supplierHook(hook, context));
  app.register(async (hook: Api) => paymentHook(hook, context));
  app.register(async (hook: Api) => noticeHook(hook, context));
  app.register(async (hook: Api) => snapHook(hook, context));

  app.register(async (api: Api) => {
    requireSession(api, context);
    accountRoutes(api, context);
    catalogueRoutes(api, context);
    billRoutes(api, context);
    orderRoutes(api, context, workers);
    historyRoutes(api, context);
    priceRoutes(api, context);
    counterRoutes(api, context);
    depositRoutes(api, context);
  });
}
