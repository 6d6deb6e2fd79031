import { BANK_METHODS } from '@topup/contract';
import type { DepositMethod } from '@topup/contract';
import { accountKey } from '../banks/accountKey';
import { methodsOfApps } from '../banks/notices/apps';
import type { Database } from '../db/database';
import { registerSources } from '../payments/sources';
import type { ExpectedSource, OwnAccount } from '../payments/sources';
import type { DepositSettings } from './methods';

export function ownAccounts(banks: DepositSettings['banks']): OwnAccount[] {
  return BANK_METHODS.flatMap((method) =>
    (banks[method] ?? []).map(({ accountNumber }) => ({
      method,
      account: accountKey(accountNumber),
    }))
  );
}

/** Puts the settings' accounts and sources where every process and command can read them. */
export function expectSources(db: Database, settings: DepositSettings) {
  const { banks, notices, snap = [], listenedMethods = [] } = settings;
  const each = (
    source: ExpectedSource['source'],
    methods: readonly DepositMethod[],
    amountMax: number | null = null
  ) => methods.map((method) => ({ source, method, amountMax }));
  const sources = [
    ...each('hook', listenedMethods),
    ...each('notice', methodsOfApps(notices?.apps ?? []), notices?.dailyLimit),
    ...snap.flatMap(({ bank, statements, qris }) => [
      ...each('snap', statements ? [bank] : []),
      ...each('snap', qris ? ['qris'] : []),
    ]),
  ];
  return registerSources(db, sources, ownAccounts(banks));
}
