import type { Logger } from 'pino';
import { openDatabase } from '../db/open';
import { startServer } from '../server';
import type { Server } from '../server';
import { followRenewals } from './certificate';
import { checkSecret } from './checkSecret';
import type { LiveSettings } from './liveSettings';
import { addMetrics } from './metrics';
import { requireTls } from './requireTls';

export async function startLive(
  { settings, databaseUrl, metricsToken, rereadCertificate }: LiveSettings,
  log: Logger
): Promise<Server> {
  const database = await openDatabase({ url: databaseUrl }, { mode: 'live' });
  try {
    await checkSecret(database.db, settings.secret);
    if (!settings.alarms)
      log.warn('Nobody gets alerts: set ALERT_PHONES or ALERT_WEBHOOK_URL');
    const server = await startServer({
      settings,
      database,
      log,
      extend(app, context) {
        if (settings.tls) followRenewals(app, rereadCertificate, log);
        else requireTls(app);
        if (metricsToken) addMetrics(app, context, metricsToken);
      },
    });
    return { ...server, stop: () => server.stop().then(database.close) };
  } catch (error) {
    await database.close();
    throw error;
  }
}
