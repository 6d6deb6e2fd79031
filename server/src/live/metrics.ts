import { SECOND_MS } from '@topup/contract';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Api } from '../api/api';
import { readSupplierStates } from '../books/supplierState';
import { countPendingSales, countWorkload } from '../books/workload';
import type { Context } from '../context';
import { notFound } from '../util/errors';
import { secretsMatch } from '../util/secrets';

/** Gauges of the shared database, which every process reports alike. Returns their refresher. */
function databaseGauges(registry: Registry, context: Context) {
  const gauge = (name: string, help: string, labelNames: string[] = []) =>
    new Gauge({ name, help, labelNames, registers: [registry] });
  const databaseUp = gauge('topup_database_up', '1 if the database answers');
  const supplierUp = gauge('topup_supplier_up', '1 if it takes orders', [
    'supplier',
  ]);
  const workers = gauge('topup_workers', 'Processes that are sending orders');
  const balance = gauge('topup_supplier_balance_rupiah', 'NaN while unknown', [
    'supplier',
  ]);
  const pending = gauge('topup_pending_orders', 'Orders with no result yet');
  const waiting = gauge('topup_waiting_for_staff', 'Work for staff', ['queue']);

  async function read() {
    const states = await readSupplierStates(context.db);
    for (const state of states.filter(({ position }) => position !== null)) {
      const labels = { supplier: state.name ?? '' };
      supplierUp.set(labels, state.fault || state.isPaused ? 0 : 1);
      balance.set(labels, state.balance ?? NaN);
    }
    workers.set(states[0]?.workers ?? 0);
    pending.set(await countPendingSales(context.db));
    for (const [queue, count] of Object.entries(await countWorkload(context))) {
      waiting.set({ queue }, count);
    }
  }

  return () =>
    read().then(
      () => databaseUp.set(1),
      () => databaseUp.set(0)
    );
}

/** Prometheus metrics at /metrics, which exists only for a holder of the token. */
export function addMetrics(app: Api, context: Context, token: string): void {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const refresh = databaseGauges(registry, context);
  const durations = new Histogram({
    name: 'topup_http_request_duration_seconds',
    help: 'Time to answer, by the route’s pattern',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });

  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const route = routeOptions.url ?? 'none';
    const labels = { method, route, status: reply.statusCode };
    durations.observe(labels, reply.elapsedTime / SECOND_MS);
    done();
  });

  app.get('/metrics', async ({ headers }, reply) => {
    if (!secretsMatch(headers.authorization ?? '', `Bearer ${token}`)) {
      throw notFound();
    }
    await refresh();
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
