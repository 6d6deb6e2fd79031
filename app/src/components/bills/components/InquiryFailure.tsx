import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import type { ApiError } from '../../../services/api/ApiError';
import { billStrings } from '../../../strings/bills';
import type { Tone } from '../../../theme';
import { Button, Notice } from '../../common';
import type { IconName } from '../../common';

interface InquiryFailureProps {
  error: ApiError | undefined;
}

/** These say how the bill stands, and are nobody's mistake. */
const LOOKS: Partial<
  Record<ApiError['code'], { tone: Tone; icon?: IconName }>
> = {
  no_bill: { tone: 'accent' },
  bill_already_paid: { tone: 'accent' },
  bill_payment_pending: { tone: 'pending', icon: 'clock' },
};

export function InquiryFailure({ error }: InquiryFailureProps) {
  const navigation = useNavigation();
  const strings = useStrings(billStrings);
  const format = useFormat();
  if (!error) return null;
  const { transactionId } = error.details;
  return (
    <Notice
      {...(LOOKS[error.code] ?? { tone: 'failure' })}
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
