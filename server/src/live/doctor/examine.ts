import type { LiveSettings } from '../liveSettings';
import { failed } from './check';
import type { Result } from './check';
import { databaseChecks } from './databaseChecks';
import { depositChecks } from './depositChecks';
import { listenerChecks } from './listenerChecks';
import { messageChecks } from './messageChecks';
import { supplierChecks } from './supplierChecks';

/** Changes nothing and buys nothing. It sends a test to each recipient of alerts. */
export function examine({
  settings,
  databaseUrl,
}: LiveSettings): Promise<(Result & { name: string })[]> {
  const checks = [
    ...databaseChecks(databaseUrl, settings.secret),
    ...listenerChecks(settings),
    ...settings.suppliers.flatMap(supplierChecks),
    ...depositChecks(settings.deposits),
    ...messageChecks(settings),
  ];
  return Promise.all(
    checks.map(async ({ name, run }) => {
      try {
        return { name, ...(await run()) };
      } catch (error) {
        return { name, ...failed((error as Error).message) };
      }
    })
  );
}
