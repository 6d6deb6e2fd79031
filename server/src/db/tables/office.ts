import type { Generated } from 'kysely';

export interface OfficeTables {
  jobs: { name: string; dueAt: Date };
  staff: {
    id: Generated<string>;
    username: string;
    passwordHash: string;
    createdAt: Date;
    disabledAt: Date | null;
  };
  staffSessions: { tokenHash: string; staffId: string; expiresAt: Date };
  auditLog: {
    id: Generated<number>;
    actor: string;
    action: string;
    userId: string | null;
    subject: string | null;
    formId: string | null;
    reason: string;
    detail: Generated<Record<string, string | number | boolean | null>>;
    createdAt: Date;
  };
}
