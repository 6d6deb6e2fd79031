import type { Logger } from 'pino';
import type { PinKeeping } from './accounts/pinGate';
import type { SessionReader } from './accounts/sessionReader';
import type { SnapBank } from './banks/snap/snapBank';
import type { Asking } from './bills/questions';
import type { Settler } from './fulfilment/settler';
import type { Settings } from './settings';
import type { Supplier } from './suppliers/supplier';

/** What the ways in are handed. Each use case names only the parts that it needs. */
export interface Context extends PinKeeping, Asking {
  settings: Settings;
  log: Logger;
  sessions: SessionReader;
  snapBanks: SnapBank[];
  suppliers: Supplier[];
  settle: Settler;
}
