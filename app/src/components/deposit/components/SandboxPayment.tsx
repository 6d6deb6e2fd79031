import type { Deposit } from '@topup/contract';
import { useStrings } from '../../../hooks/useStrings';
import { useIsOffline } from '../../../stores/connection';
import { depositStrings } from '../../../strings/deposit';
import { Button, ErrorNotice } from '../../common';
import { useSandboxPayment } from '../hooks/useDepositActions';

interface SandboxPaymentProps {
  deposit: Deposit;
}

export function SandboxPayment({ deposit }: SandboxPaymentProps) {
  const strings = useStrings(depositStrings);
  const isOffline = useIsOffline();
  const payment = useSandboxPayment(deposit);
  return (
    <>
      <ErrorNotice error={payment.error} />
      <Button
        icon="flask"
        label={strings.payInSandbox}
        busy={payment.isRunning}
        disabled={isOffline}
        onPress={payment.run}
      />
    </>
  );
}
