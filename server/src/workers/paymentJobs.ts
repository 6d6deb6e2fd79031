import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@topup/contract';
import { qrisBankOf } from '../banks/snap/snapBank';
import type { Context } from '../context';
import { matchDuePayments } from '../payments/matchPayment';
import { forgetOldNotices } from '../payments/receiveNotice';
import { queryDueCodes } from '../payments/snapQris';
import { pollStatements } from '../payments/snapStatements';
import { watchSources } from '../payments/sources';

async function pollBanks(context: Context): Promise<void> {
  const polled = context.snapBanks.filter(
    ({ settings }) => settings.statements
  );
  await Promise.all(
    polled.map((bank) => {
      const accounts =
        context.settings.deposits.banks[bank.settings.bank] ?? [];
      const numbers = accounts.map(({ accountNumber }) => accountNumber);
      return pollStatements(context, bank, numbers);
    })
  );
}

async function queryQris(context: Context): Promise<void> {
  const bank = qrisBankOf(context.snapBanks);
  if (bank) await queryDueCodes(context, bank);
}

export const PAYMENT_JOBS = [
  { name: 'poll-banks', everyMs: 10 * SECOND_MS, run: pollBanks },
  { name: 'query-qris', everyMs: 10 * SECOND_MS, run: queryQris },
  { name: 'match-payments', everyMs: MINUTE_MS, run: matchDuePayments },
  { name: 'watch-sources', everyMs: MINUTE_MS, run: watchSources },
  { name: 'forget-notices', everyMs: HOUR_MS, run: forgetOldNotices },
];
