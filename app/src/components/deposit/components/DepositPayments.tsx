import type { Deposit } from '@topup/contract';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { depositStrings } from '../../../strings/deposit';
import { Notice } from '../../common';
import { heldPaymentsOf } from '../utils/payments';

interface DepositPaymentsProps {
  deposit: Deposit;
}

/** Every payment that the outcome above does not already show. */
export function DepositPayments({ deposit }: DepositPaymentsProps) {
  const strings = useStrings(depositStrings);
  const { rupiah } = useFormat();
  const { creditedPayments = [] } = deposit;
  const shownAt = creditedPayments.findIndex(
    ({ amount }) => amount === deposit.creditedAmount
  );
  const reasons: Record<string, string | undefined> = strings.holdReasons;
  return (
    <>
      {creditedPayments.map(({ amount }, at) =>
        at === shownAt ? null : (
          <Notice
            key={at}
            tone="success"
            title={strings.alsoCredited(rupiah(amount))}
          />
        )
      )}
      {heldPaymentsOf(deposit).map(({ amount, reason }, at) => (
        <Notice
          key={at}
          tone="pending"
          icon="clock"
          title={strings.heldPayment(rupiah(amount))}
          message={reasons[reason] ?? strings.heldOtherwise}
        />
      ))}
    </>
  );
}
