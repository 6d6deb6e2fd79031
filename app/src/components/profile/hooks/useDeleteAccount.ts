import type { Rupiah } from '@topup/contract';
import { useAction } from '../../../hooks/useAction';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { deleteAccount } from '../../../services/api/security';
import { toApiError } from '../../../services/api/toApiError';
import { noteBalanceChanged } from '../../../stores/account';
import { setFarewell, useStoredFarewell } from '../../../stores/farewell';
import { endSession } from '../../../stores/session';

export function useDeleteAccount() {
  const supportContact = useCatalogue().data?.supportContact ?? '';
  return useAction(async (pin: string, balance: Rupiah) => {
    useStoredFarewell.setState({ isSending: true });
    // Saved first: deletion ends the session, so a lost reply cannot be asked for again.
    setFarewell({
      isConfirmed: false,
      balance,
      payoutReference: null,
      supportContact,
    });
    try {
      const { payout } = await deleteAccount({
        pin,
        acknowledgedBalance: balance,
      });
      setFarewell({
        isConfirmed: true,
        balance: payout?.amount ?? 0,
        payoutReference: payout?.reference ?? null,
        payoutDueAt: payout?.dueAt,
        supportContact,
      });
      await endSession();
    } catch (caught) {
      const error = toApiError(caught);
      // Android may send the request twice, and the second finds the session gone.
      if (error.code === 'session_invalid') throw error;
      if (!error.isOutcomeUnknown) setFarewell(null);
      if (error.code === 'balance_remaining') noteBalanceChanged();
      throw error;
    } finally {
      useStoredFarewell.setState({ isSending: false });
    }
  });
}
