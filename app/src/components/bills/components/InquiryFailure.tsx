import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import type { ApiError } from '../../../services/api/ApiError';
import { billStrings } from '../../../strings/bills';
import { Button, Notice } from '../../common';

interface InquiryFailureProps {
  error: ApiError | undefined;
}

export function InquiryFailure({ error }: InquiryFailureProps) {
  const navigation = useNavigation();
  const strings = useStrings(billStrings);
  const format = useFormat();
  if (!error) return null;
  const { transactionId } = error.details;
  const isNothingOwed =
    error.code === 'no_bill' || error.code === 'bill_already_paid';
  return (
    <Notice
      tone={isNothingOwed ? 'accent' : 'failure'}
      message={
        error.code === 'service_busy' ? strings.billerDown : format.error(error)
      }
    >
      {transactionId && (
        <Button
          compact
          label={strings.seePayment}
          onPress={() => navigation.navigate('Status', { transactionId })}
        />
      )}
    </Notice>
  );
}
