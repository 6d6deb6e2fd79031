import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import type { ApiError } from '../../../services/api/ApiError';
import { depositStrings } from '../../../strings/deposit';
import { Button, Notice } from '../../common';

interface DepositRefusalProps {
  error: ApiError;
}

export function DepositRefusal({ error }: DepositRefusalProps) {
  const strings = useStrings(depositStrings);
  const navigation = useNavigation();
  const reason = useFormat().error(error);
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
    </Notice>
  );
}
