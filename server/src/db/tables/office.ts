import type { Rupiah } from '@topup/contract';
import type { Generated } from 'kysely';

export type Role = 'owner' | 'support';

/** A form that was sent after its session had ended. */
export interface Draft {
  url: string;
  form: Partial<Record<string, string>>;
}

export interface OfficeTables {
  jobs: { name: string; dueAt: Date };
  staff: {
    id: Generated<string>;
    username: string;
    passwordHash: string;
    createdAt: Date;
    disabledAt: Date | null;
    role: Generated<Role>;
    /** The money that support may move in a day. */
    dailyLimit: Generated<Rupiah>;
    /** With the server's secret, gives the key of the second factor. */
    factorSeed: string | null;
    /** The 30-second step of the last code that was taken. */
    factorStep: Generated<number>;
  };
  staffSessions: {
    tokenHash: string;
    staffId: string;
    expiresAt: Date;
    hasGivenCode: Generated<boolean>;
    draft: Draft | null;
  };
  auditLog: {
    id: Generated<number>;
    actor: string;
    action: string;
    userId: string | null;
    subject: string | null;
    formId: string | null;
    reason: string;
    /** What it counts for against a daily limit. */
    moved: Generated<Rupiah>;
    detail: Generated<Record<string, string | number | boolean | null>>;
    createdAt: Date;
  };
}
