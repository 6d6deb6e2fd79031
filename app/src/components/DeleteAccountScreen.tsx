import type { Rupiah } from '@topup/contract';
import { useState } from 'react';
import { useFormat } from '../hooks/useFormat';
import { useIsOffline } from '../hooks/useIsOffline';
import { useStrings } from '../hooks/useStrings';
import { commonStrings } from '../strings/common';
import { deletionStrings } from '../strings/deletion';
import { profileStrings } from '../strings/profile';
import {
  Button,
  Checkbox,
  Dialog,
  NotLoaded,
  Notice,
  PinPad,
  Screen,
} from './common';
import {
  DeletionEffects,
  DeletionRefusal,
  useDeleteAccount,
  useFreshUser,
} from './profile';

export function DeleteAccountScreen() {
  const strings = useStrings(deletionStrings);
  const common = useStrings(commonStrings);
  const title = useStrings(profileStrings).deleteAccount;
  const format = useFormat();
  const isOffline = useIsOffline();
  const user = useFreshUser();
  const { run, isRunning, error, clearError } = useDeleteAccount();
  // An amount, so that a balance which changes has to be acknowledged again.
  const [acknowledged, setAcknowledged] = useState<Rupiah>(0);
  const [hasOpenedPad, setHasOpenedPad] = useState(false);

  if (!user.data) {
    return (
      <Screen title={title}>
        <NotLoaded error={user.error} onRetry={user.refresh} rows={2} />
      </Screen>
    );
  }

  const { balance } = user.data;
  const isAcknowledged = balance === 0 || balance === acknowledged;
  const wrongPin = error?.code === 'pin_wrong' ? error : undefined;
  const refusal = wrongPin ? undefined : error;

  function openPad() {
    clearError();
    setHasOpenedPad(true);
  }

  function closePad() {
    if (!isRunning) setHasOpenedPad(false);
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          {refusal && <DeletionRefusal error={refusal} />}
          <Button
            variant="danger"
            icon="trash"
            label={title}
            disabled={isOffline || !isAcknowledged}
            onPress={openPad}
          />
        </>
      }
    >
      {balance > 0 && (
        <Notice
          tone="pending"
          icon="wallet"
          title={strings.balanceLeft(format.rupiah(balance))}
          message={strings.balanceLeftHelp}
        >
          <Checkbox
            label={strings.acknowledge(format.rupiah(balance))}
            checked={isAcknowledged}
            onChange={(isChecked) => setAcknowledged(isChecked ? balance : 0)}
          />
        </Notice>
      )}
      <DeletionEffects />
      <Dialog
        visible={hasOpenedPad && !refusal}
        isBusy={isRunning}
        title={title}
        onClose={closePad}
        actions={
          <Button
            compact
            variant="text"
            label={common.cancel}
            disabled={isRunning}
            onPress={closePad}
          />
        }
      >
        <PinPad
          label={strings.enterPin}
          busy={isRunning}
          error={wrongPin && format.error(wrongPin)}
          onComplete={(pin) => run(pin, balance === 0 ? 0 : acknowledged)}
        />
      </Dialog>
    </Screen>
  );
}
