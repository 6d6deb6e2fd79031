import type { Deposit } from '@topup/contract';
import { useState } from 'react';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useStrings } from '../../../hooks/useStrings';
import { depositStrings } from '../../../strings/deposit';
import { Button, Dialog, ErrorNotice } from '../../common';
import { useCancelDeposit } from '../hooks/useCancelDeposit';

interface CancelDepositProps {
  deposit: Deposit;
}

export function CancelDeposit({ deposit }: CancelDepositProps) {
  const strings = useStrings(depositStrings);
  const isOffline = useIsOffline();
  const cancel = useCancelDeposit(deposit);
  const [isAsking, setIsAsking] = useState(false);

  function close() {
    setIsAsking(false);
    cancel.clearError();
  }

  return (
    <>
      <Button
        variant="dangerText"
        label={strings.cancelDeposit}
        disabled={isOffline}
        onPress={() => setIsAsking(true)}
      />
      <Dialog
        visible={isAsking}
        isBusy={cancel.isRunning}
        title={strings.cancelTitle}
        message={strings.cancelHelp}
        onClose={close}
        actions={
          <>
            <Button
              variant="danger"
              label={strings.cancelDeposit}
              busy={cancel.isRunning}
              onPress={cancel.run}
            />
            <Button
              variant="secondary"
              label={strings.keepDeposit}
              disabled={cancel.isRunning}
              onPress={close}
            />
          </>
        }
      >
        <ErrorNotice error={cancel.error} />
      </Dialog>
    </>
  );
}
