import type { Deposit } from '@topup/contract';
import { memo } from 'react';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { depositStrings } from '../../../strings/deposit';
import { Badge, MoneyRow } from '../../common';
import { useKnownDeposit } from '../hooks/useKnownDeposit';
import { useOpenDeposit } from '../hooks/useOpenDeposit';
import { methodIcon, methodName } from '../utils/methods';
import { shownAmount, shownStatus } from '../utils/payments';
import { DEPOSIT_LOOKS } from '../utils/statusLooks';

interface DepositRowProps {
  deposit: Deposit;
}

export const DepositRow = memo(function ListedDeposit({
  deposit: listed,
}: DepositRowProps) {
  const deposit = useKnownDeposit(listed);
  const strings = useStrings(depositStrings);
  const format = useFormat();
  const { method } = deposit;
  const status = shownStatus(deposit);
  return (
    <MoneyRow
      icon={methodIcon(method)}
      title={methodName(method, strings)}
      amount={format.rupiah(shownAmount(deposit))}
      isMoneyIn={status === 'paid'}
      date={format.shortDateTime(deposit.createdAt)}
      note={<Badge {...DEPOSIT_LOOKS[status]} label={strings.status[status]} />}
      onPress={useOpenDeposit(deposit)}
    />
  );
});
