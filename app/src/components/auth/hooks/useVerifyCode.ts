import { useAction } from '../../../hooks/useAction';
import { verifySignInCode } from '../../../services/api/account';
import { startSession } from '../../../stores/session';
import { forgetSentCode } from './useSendCode';

export function useVerifyCode(phone: string) {
  return useAction(async (code: string) => {
    await startSession(await verifySignInCode({ phone, code }));
    forgetSentCode();
  });
}
