import { SECOND_MS, toLocalDigits } from '@topup/contract';
import { useState } from 'react';
import { useCatalogue } from '../hooks/useCatalogue';
import { useIsOffline } from '../hooks/useIsOffline';
import { usePolling } from '../hooks/usePolling';
import { useStrings } from '../hooks/useStrings';
import { authStrings } from '../strings/auth';
import { pinStrings } from '../strings/pin';
import { profileStrings } from '../strings/profile';
import { usePhoneAwaitingCode, useSendCode } from './auth';
import {
  Button,
  EmptyState,
  ErrorNotice,
  NotLoaded,
  Notice,
  Screen,
} from './common';
import {
  PinChanged,
  PinResetForm,
  SupportContact,
  useFreshUser,
  useRequestPinReset,
} from './profile';

const APPROVAL_POLL_GAP_MS = 5 * SECOND_MS;

export function ForgotPinScreen() {
  const strings = useStrings(pinStrings);
  const auth = useStrings(authStrings);
  const title = useStrings(profileStrings).forgotPin;
  const isOffline = useIsOffline();
  const supportContact = useCatalogue().data?.supportContact;
  const { data: user, error, refresh } = useFreshUser();
  const ask = useRequestPinReset();
  const sendCode = useSendCode();
  const waitingPhone = usePhoneAwaitingCode();
  const [step, setStep] = useState<'approval' | 'newPin' | 'done'>('approval');
  usePolling(
    refresh,
    user?.pinReset === 'requested' ? APPROVAL_POLL_GAP_MS : null
  );

  if (step === 'done') return <PinChanged title={title} />;
  if (!user) {
    return (
      <Screen title={title}>
        <NotLoaded error={error} onRetry={refresh} rows={2} />
      </Screen>
    );
  }

  const phone = toLocalDigits(user.phone);
  if (step === 'newPin') {
    return (
      <PinResetForm
        title={title}
        phone={phone}
        onDone={() => setStep('done')}
      />
    );
  }
  if (user.pinReset === 'requested') {
    return (
      <Screen title={title}>
        <EmptyState
          icon="clock"
          tone="pending"
          title={strings.waiting}
          message={strings.waitingHelp}
        />
        <SupportContact contact={supportContact} />
      </Screen>
    );
  }
  if (user.pinReset === 'approved') {
    return (
      <Screen
        title={title}
        footer={
          <>
            {(sendCode.mayHaveCode || waitingPhone === phone) && (
              <Button
                compact
                variant="text"
                label={auth.haveCode}
                onPress={() => setStep('newPin')}
              />
            )}
            <Button
              label={auth.sendCode}
              busy={sendCode.isRunning}
              disabled={isOffline}
              onPress={async () =>
                (await sendCode.run(phone)) && setStep('newPin')
              }
            />
          </>
        }
      >
        <EmptyState
          icon="checkCircle"
          tone="success"
          title={strings.approved}
          message={strings.approvedHelp(user.phone)}
        />
        <ErrorNotice error={sendCode.error} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <Button
          label={strings.askForReset}
          busy={ask.isRunning}
          disabled={isOffline}
          onPress={ask.run}
        />
      }
    >
      {user.pinReset === 'declined' ? (
        <>
          <Notice
            tone="failure"
            title={strings.declined}
            message={strings.declinedHelp}
          />
          <SupportContact contact={supportContact} />
        </>
      ) : (
        <EmptyState
          icon="key"
          tone="accent"
          title={strings.resetTitle}
          message={strings.resetHelp}
        />
      )}
      <ErrorNotice error={ask.error} />
    </Screen>
  );
}
