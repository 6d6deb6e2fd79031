import type { PinChangeRequest, PinResetRequest } from '@topup/contract';
import { useAction } from '../../../hooks/useAction';
import {
  changePin,
  completePinReset,
  requestPinReset,
} from '../../../services/api/security';
import { rememberUser } from '../../../stores/account';
import { forgetSentCode } from '../../../stores/sentCode';

export function useChangePin() {
  return useAction(async (request: PinChangeRequest) =>
    rememberUser(await changePin(request))
  );
}

export function useRequestPinReset() {
  return useAction(async () => rememberUser(await requestPinReset()));
}

export function useCompletePinReset() {
  return useAction(async (request: PinResetRequest) => {
    rememberUser(await completePinReset(request));
    forgetSentCode();
  });
}
