import { randomUUID } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { PinHasher } from './accounts/pinHasher';
import { sessionReader } from './accounts/sessionReader';
import type { Api } from './api/api';
import { buildApp } from './api/buildApp';
import { addRoutes } from './api/routes';
import { SnapBank } from './banks/snap/snapBank';
import { Questioner } from './bills/questioner';
import type { Context } from './context';
import type { OpenDatabase } from './db/database';
import { expectSources } from './deposits/expectSources';
import { checkMethods } from './deposits/methods';
import { Admission } from './fulfilment/admission';
import { followLineage } from './fulfilment/lineage';
import { registerSuppliers } from './fulfilment/registerSuppliers';
import { settler } from './fulfilment/settler';
import { addOffice } from './office/routes';
import type { Settings } from './settings';
import { SetupError } from './util/errors';
import type { Clock } from './util/time';
import { Turns } from './util/turns';
import { withAlarms } from './workers/startAlarms';
import { NO_WORKERS, startWorkers } from './workers/startWorkers';
import type { Workers } from './workers/startWorkers';

export interface ServerParts {
  settings: Settings;
  /** Migrated, and closed by the caller. */
  database: OpenDatabase;
  log: Logger;
  now?: Clock;
  /** Adds hooks and routes of the mode that wraps the server. */
  extend?(app: Api, context: Context, workers: Workers): void | Promise<void>;
}

export interface Server {
  url: string;
  context: Context;
  workers: Workers;
  /** Finishes the requests and supplier calls that are under way. */
  stop(): Promise<void>;
}

export function explainListenFault(error: NodeJS.ErrnoException, port: number) {
  if (error.code === 'EADDRINUSE')
    return new SetupError(`Port ${port} is in use. Set PORT to another.`);
  if (error.code === 'EACCES')
    return new SetupError(
      `Port ${port} is kept for root. Set PORT to 1024 or more, and put a proxy in front.`
    );
  return error.syscall === 'listen' || error.syscall === 'getaddrinfo'
    ? new SetupError(`HOST is not an address of this machine (${error.code}).`)
    : error;
}

async function listen(
  app: Api,
  { host, port, tls }: Settings
): Promise<string> {
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw explainListenFault(error, port);
  });
  const bound = app.server.address() as AddressInfo;
  const name = host.includes(':') ? `[${host}]` : host;
  return `${tls ? 'https' : 'http'}://${name}:${bound.port}`;
}

export async function startServer({
  settings,
  database,
  log,
  now = () => new Date(),
  extend,
}: ServerParts): Promise<Server> {
  checkMethods(settings.deposits);
  const { db } = database;
  await expectSources(db, settings.deposits);
  await followLineage(db);
  const suppliers = await registerSuppliers({ db, now }, settings.suppliers);
  const workerId = settings.runsWorkers ? randomUUID() : null;
  const context: Context = {
    db,
    now,
    settings,
    log,
    snapBanks: (settings.deposits.snap ?? []).map(
      (it) => new SnapBank(it, now)
    ),
    pins: new PinHasher(settings.secret),
    sessions: sessionReader(db, now),
    turns: new Turns(),
    suppliers,
    settle: settler({ db, now }, log),
    admission: new Admission(db, suppliers, workerId),
    questioner: new Questioner({ db, now }, suppliers, log),
  };
  const app = await buildApp(context);
  const workers = await withAlarms(context, database, () =>
    workerId
      ? startWorkers(context, workerId, !database.isEmbedded)
      : NO_WORKERS
  );

  async function stop(): Promise<void> {
    await Promise.all([app.close(), workers.stop()]);
    await Promise.all([
      context.questioner.stop(),
      ...suppliers.map((supplier) => supplier.close()),
    ]);
  }

  try {
    await extend?.(app, context, workers);
    addRoutes(app, context, workers);
    await addOffice(app, context);
    return { url: await listen(app, settings), context, workers, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
