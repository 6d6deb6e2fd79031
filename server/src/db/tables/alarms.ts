import type { Rupiah } from '@topup/contract';
import type { Generated } from 'kysely';
import type { Fault } from '../../suppliers/port';

export type Cause =
  | 'database_down'
  | 'no_worker'
  | 'audit_breach'
  | 'audit_failed'
  | 'supplier_down'
  | 'supplier_empty'
  | 'supplier_low'
  | 'sales_flagged'
  | 'payments_held'
  | 'source_quiet'
  | 'feed_held'
  | 'sms_budget'
  | 'office_alerts'
  | 'pin_resets'
  | 'problems_reported'
  | 'payouts';

interface Named {
  cause: Cause;
  /** A supplier's or a source's name, or ''. Never personal. */
  subject: string;
}

export interface AlarmTables {
  /** Each trouble that is there, or lately was. */
  alarms: Named & {
    isPresent: boolean;
    /** When it last came or went. */
    changedAt: Date;
    /** When this spell began. Null after its all-clear. */
    since: Date | null;
    /** How long it was present in this spell, up to `changedAt`. */
    lastedMs: number;
    /** How long it must stay away to be over. */
    calmMs: number;
    /** It may be told, or its all-clear sent, at night. */
    isUrgent: boolean;
    toldAt: Date | null;
    toldMark: number;
  };
  /** What the recipients are to hear, in order. */
  alarmEvents: Named & {
    serial: Generated<number>;
    id: Generated<string>;
    type: 'raised' | 'worsened' | 'cleared';
    detail: string | null;
    figure: number | null;
    since: Date;
    createdAt: Date;
  };
  /** How far each phone and the webhook have heard. */
  alarmRecipients: {
    /** A hash of its number or address. */
    key: string;
    /** The last event before it was in the settings. */
    joinedSerial: number;
    toldSerial: Generated<number>;
    /** Tries since the last success: those that surely failed, and those that may have arrived. */
    failures: Generated<number>;
    doubts: Generated<number>;
    dueAt: Date;
  };
  /** One row. */
  alarmWatch: {
    /** The process that looks for trouble. */
    holder: string | null;
    heldUntil: Date;
    auditDueAt: Date;
    auditBreaches: number;
    hasAuditFailed: boolean;
  };
  /** A fault stays until some process sees it cured, which a restart does not show. */
  supplierTroubles: {
    supplierId: number;
    fault: Fault;
    /** The lowest since the fault. */
    balance: Rupiah | null;
    metAt: Date;
  };
}
