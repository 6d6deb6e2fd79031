import { useAction } from '../../../hooks/useAction';
import { verifySignInCode } from '../../../services/api/account';
import { forgetSentCode } from '../../../stores/sentCode';
import { startSession } from '../../../stores/session';

export function useVerifyCode(phone: string) {
  return useAction(async (code: string) => {
    await startSession(await verifySignInCode({ phone, code }), phone);
    forgetSentCode();
  });
}
