import type { Logger } from 'pino';
import type { PinHasher } from './accounts/pinHasher';
import type { SessionReader } from './accounts/sessionReader';
import type { Database } from './db/database';
import type { Settler } from './fulfilment/settler';
import type { Settings } from './settings';
import type { Supplier } from './suppliers/transport';
import type { Turns } from './util/turns';

/** The only source of time, in SQL too, so that a sandbox can move it. */
export type Clock = () => Date;

/** What a use case is handed. */
export interface Context {
  db: Database;
  now: Clock;
  settings: Settings;
  log: Logger;
  pins: PinHasher;
  sessions: SessionReader;
  settle: Settler;
  /** Puts one user's PIN requests in line, so no guess overtakes an earlier one. */
  turns: Turns;
  supplier: Supplier;
}
