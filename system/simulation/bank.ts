import { startSnapStandIn } from '../../sandbox/src/bank/snapStandIn';
import type { Transfer } from '../../sandbox/src/bank/transfers';
import type { Settings } from '../../server/src/settings';
import type { RealPayment } from './paymentModel';

export const ACCOUNTS = { bank_bca: '0001234561', bank_bri: '0001234564' };

/** BCA's SNAP for statements and QRIS, and the money that has really moved. */
export async function startBank(now: () => Date) {
  const snap = await startSnapStandIn('bca', now);
  const shown: Transfer[] = [];
  snap.vault.accounts.set(ACCOUNTS.bank_bca, shown);
  return {
    snap,
    /** What SNAP's statement shows so far. */
    shown,
    payments: [] as RealPayment[],
    attach(settings: Settings): Settings {
      const { deposits } = settings;
      const notices = deposits.notices && {
        ...deposits.notices,
        apps: [...deposits.notices.apps, 'id.dana'],
        dailyLimit: 1e9,
      };
      return {
        ...settings,
        deposits: { ...deposits, notices, snap: [snap.settings] },
      };
    },
  };
}
