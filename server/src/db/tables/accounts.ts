import type { LedgerType, Mode, Rupiah } from '@topup/contract';
import type { ColumnType, Generated } from 'kysely';

export interface AccountTables {
  installation: { mode: Mode; secretCheck: string | null };
  users: {
    id: Generated<string>;
    phone: string;
    name: Generated<string>;
    shopName: Generated<string>;
    receiptFooter: Generated<string>;
    pinHash: string | null;
    pinFailCount: Generated<number>;
    pinLockCount: Generated<number>;
    pinLockedUntil: Date | null;
    pinResetRequestedAt: Date | null;
    pinResetApprovedAt: Date | null;
    pinResetDeclinedAt: Date | null;
    /** Only the ledger writes these two. */
    balance: ColumnType<Rupiah, never, never>;
    balanceVersion: ColumnType<number, never, never>;
    createdAt: Date;
    /** By staff. Nothing can be spent meanwhile. */
    frozenAt: Date | null;
    deletionRequestedAt: Date | null;
    erasedAt: Date | null;
  };
  sessions: { tokenHash: string; userId: string; lastUsedAt: Date };
  signInCodes: {
    phoneHash: string;
    codeHash: string;
    guessesLeft: number;
    expiresAt: Date;
  };
  rateLimits: { key: string; used: number; resetsAt: Date };
  ledgerEntries: {
    id: Generated<string>;
    userId: string;
    position: number;
    type: LedgerType;
    amount: Rupiah;
    refId: string;
    repeat: Generated<number>;
    balanceAfter: Rupiah;
    createdAt: Date;
  };
  /** Only ever added to. A user owes the sum of their rows. */
  debts: {
    id: Generated<number>;
    userId: string;
    /** One of these two is the cause. */
    saleId: string | null;
    reversalId: string | null;
    kind: 'incurred' | 'collected' | 'cancelled' | 'written_off';
    amount: Rupiah;
    createdAt: Date;
  };
  adjustmentExplanations: { refId: string; userId: string; text: string };
  payouts: {
    id: string;
    userId: string;
    reference: string;
    amount: Rupiah;
    createdAt: Date;
    paidAt: Date | null;
  };
}
