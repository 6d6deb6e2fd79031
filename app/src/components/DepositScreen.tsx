import { use } from 'react';
import { useIsOffline } from '../hooks/useIsOffline';
import { useHasPassed } from '../hooks/useServerTime';
import { useStrings } from '../hooks/useStrings';
import type { ScreenProps } from '../navigation/routes';
import { commonStrings } from '../strings/common';
import { depositStrings } from '../strings/deposit';
import { Button, CannotRefresh, NotLoaded, Screen, ScreenAids } from './common';
import {
  CancelDeposit,
  Deadline,
  DepositFacts,
  DepositOutcome,
  DepositPayments,
  PaymentInstructions,
  shownStatus,
  useDeposit,
} from './deposit';

export function DepositScreen({ navigation, route }: ScreenProps<'Deposit'>) {
  const common = useStrings(commonStrings);
  const strings = useStrings(depositStrings);
  const { PaymentAid } = use(ScreenAids);
  const isOffline = useIsOffline();
  const {
    data: deposit,
    error,
    refresh,
    isBehind,
  } = useDeposit(route.params.depositId);
  const isTimeUp = useHasPassed(deposit?.expiresAt);

  if (!deposit) {
    return (
      <Screen title={strings.detailTitle}>
        <NotLoaded error={error} onRetry={refresh} />
      </Screen>
    );
  }

  const status = shownStatus(deposit);
  if (status === 'waiting' && !isTimeUp) {
    return (
      <Screen
        key="waiting"
        title={strings.detailTitle}
        onRefresh={refresh}
        footer={
          isBehind && !isOffline ? (
            <CannotRefresh />
          ) : (
            PaymentAid && <PaymentAid deposit={deposit} />
          )
        }
      >
        <Deadline expiresAt={deposit.expiresAt} />
        <PaymentInstructions deposit={deposit} />
        <DepositFacts deposit={deposit} />
        <CancelDeposit deposit={deposit} />
      </Screen>
    );
  }

  // Another key, so that the outcome opens at its top however far the steps were scrolled.
  return (
    <Screen
      key="closed"
      title={strings.detailTitle}
      onRefresh={refresh}
      footer={
        status === 'paid' || status === 'held' ? (
          <Button label={common.done} onPress={navigation.goBack} />
        ) : (
          <Button
            label={strings.newDeposit}
            disabled={isOffline}
            onPress={() => navigation.replace('TopUp')}
          />
        )
      }
    >
      <DepositOutcome deposit={deposit} />
      <DepositPayments deposit={deposit} />
      <DepositFacts deposit={deposit} />
    </Screen>
  );
}
