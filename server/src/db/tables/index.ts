import type { Selectable } from 'kysely';
import type { AccountTables } from './accounts';
import type { AlarmTables } from './alarms';
import type { AlertTables } from './alerts';
import type { CatalogueTables } from './catalogue';
import type { CounterTables } from './counter';
import type { OfficeTables } from './office';
import type { PaymentTables } from './payments';
import type { SaleTables } from './sales';

export type * from './alarms';
export type * from './alerts';
export type * from './catalogue';
export type * from './office';
export type * from './payments';
export type * from './sales';

export interface Tables
  extends
    AccountTables,
    CatalogueTables,
    SaleTables,
    CounterTables,
    PaymentTables,
    OfficeTables,
    AlertTables,
    AlarmTables {}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
