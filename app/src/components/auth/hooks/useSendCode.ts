import { SECOND_MS, SIGN_IN_RESEND_SECONDS } from '@topup/contract';
import type { Instant } from '@topup/contract';
import { create } from 'zustand';
import { useAction } from '../../../hooks/useAction';
import { sendSignInCode } from '../../../services/api/account';
import { serverNowMs } from '../../../services/serverClock';

interface SentCode {
  phone: string;
  canResendAt: Instant;
}

const useSentCode = create<{ sent: SentCode | null }>(() => ({ sent: null }));

export const useLastSentCode = () => useSentCode((state) => state.sent);

export function forgetSentCode(): void {
  useSentCode.setState({ sent: null });
}

/** Within the wait between codes, the one already sent to that number stands. */
export function useSendCode() {
  return useAction(async (phone: string) => {
    const { sent } = useSentCode.getState();
    if (sent?.phone === phone && serverNowMs() < Date.parse(sent.canResendAt)) {
      return;
    }
    await sendSignInCode(phone);
    const canResendAt = new Date(
      serverNowMs() + SIGN_IN_RESEND_SECONDS * SECOND_MS
    ).toISOString();
    useSentCode.setState({ sent: { phone, canResendAt } });
  });
}
