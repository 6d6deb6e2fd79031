import { useNavigation } from '@react-navigation/native';
import type { Rupiah } from '@topup/contract';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import type { ApiError } from '../../../services/api/ApiError';
import { depositStrings } from '../../../strings/deposit';
import { Button, Notice } from '../../common';

interface DepositRefusalProps {
  error: ApiError;
  onDeposit: (amount: Rupiah) => void;
}

export function DepositRefusal({ error, onDeposit }: DepositRefusalProps) {
  const strings = useStrings(depositStrings);
  const navigation = useNavigation();
  const format = useFormat();
  const reason = format.error(error);
  const { nearestAmount } = error.details;
  const isUnanswered = ['unreachable', 'outcome_unknown'].includes(error.code);
  return (
    <Notice
      tone="failure"
      message={isUnanswered ? `${reason} ${strings.safeToRetry}` : reason}
    >
      {error.code === 'too_many_deposits' && (
        <Button
          compact
          variant="secondary"
          label={strings.seeDeposits}
          onPress={() => navigation.navigate('Deposits')}
        />
      )}
      {nearestAmount !== undefined && (
        <Button
          compact
          variant="secondary"
          label={strings.depositInstead(format.rupiah(nearestAmount))}
          onPress={() => onDeposit(nearestAmount)}
        />
      )}
    </Notice>
  );
}
