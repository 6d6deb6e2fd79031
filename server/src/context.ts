import type { Logger } from 'pino';
import type { PinKeeping } from './accounts/pinGate';
import type { SessionReader } from './accounts/sessionReader';
import type { Asking } from './bills/questions';
import type { Admission } from './fulfilment/admission';
import type { Dispatcher } from './fulfilment/dispatch';
import type { Settings } from './settings';

/** What the ways in are handed. Each use case names only the parts that it needs. */
export interface Context extends PinKeeping, Dispatcher, Asking {
  settings: Settings;
  log: Logger;
  sessions: SessionReader;
  admission: Admission;
}
