import { useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import {
  phoneAwaitingCode,
  sendCode,
  useSentCode,
} from '../../../stores/sentCode';

export const useLastSentCode = () => useSentCode((state) => state.sent);

/** The number that was waiting for its code when the screen opened. */
export const usePhoneAwaitingCode = () => useState(phoneAwaitingCode)[0];

export function useSendCode() {
  const action = useAction(sendCode);
  const { error } = action;
  return {
    ...action,
    /** This request failed, but it or an earlier one may have sent a code. */
    mayHaveCode: Boolean(
      error?.isOutcomeUnknown || error?.code === 'rate_limited'
    ),
  };
}
