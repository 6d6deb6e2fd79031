import type { Logger } from 'pino';
import { openDatabase } from '../../server/src/db/open';
import type { DatabaseLocation } from '../../server/src/db/open';
import { startServer } from '../../server/src/server';
import type { Server } from '../../server/src/server';
import type { Settings } from '../../server/src/settings';
import { repeating } from '../../server/src/workers/pump';
import { addControls } from './controls';
import { CONTROLS_PAGE } from './controlsPage';
import { demoSettings } from './demoSettings';
import { startOutsideWorld } from './outsideWorld';
import type { OutsideWorld } from './outsideWorld';

export interface SandboxOptions {
  location: DatabaseLocation;
  log: Logger;
  /** Changes the demo settings before the server starts. */
  adjust?(settings: Settings): Settings;
  /** A simulation holds it still, so that only the controls move the clock. */
  realNowMs?(): number;
}

export interface Sandbox extends Server {
  world: OutsideWorld;
}

const TICK_MS = 200;

/** The real server, with stand-ins for the outside world and controls over them. */
export async function startSandbox({
  location,
  log,
  adjust = (settings) => settings,
  realNowMs = Date.now,
}: SandboxOptions): Promise<Sandbox> {
  const database = await openDatabase(location, { mode: 'sandbox' });
  let url = '';
  const world = await startOutsideWorld(database.db, () => url, realNowMs);
  const stopWorld = () => world.stop().then(database.close);

  const server = await startServer({
    settings: adjust(
      demoSettings({ supplierUrl: world.supplier.url, smsUrl: world.sms.url })
    ),
    database,
    log,
    now: world.clock.now,
    extend(app, context, workers) {
      app.get('/sandbox', (_, reply) =>
        reply.type('text/html').send(CONTROLS_PAGE)
      );
      addControls(app, context, workers, world);
    },
  }).catch(async (error: unknown) => {
    await stopWorld();
    throw error;
  });
  url = server.url;

  const ticker = repeating(world.tick, TICK_MS, log);
  ticker.wake();

  return {
    ...server,
    world,
    async stop() {
      await ticker.stop();
      world.supplier.cutHungCalls();
      await server.stop();
      await stopWorld();
    },
  };
}
