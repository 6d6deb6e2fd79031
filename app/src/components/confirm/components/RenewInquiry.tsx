import { useNavigation } from '@react-navigation/native';
import type { BillInquiry } from '@topup/contract';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import type { ScreenProps } from '../../../navigation/routes';
import { billStrings } from '../../../strings/bills';
import { InquiryFailure, StillAskingBiller, useMakeInquiry } from '../../bills';
import { Button, Notice } from '../../common';

interface RenewInquiryProps {
  expired: BillInquiry;
  onRenewed: () => void;
}

export function RenewInquiry({
  expired: { billerCode, customerId },
  onRenewed,
}: RenewInquiryProps) {
  const navigation = useNavigation<ScreenProps<'Confirm'>['navigation']>();
  const strings = useStrings(billStrings);
  const format = useFormat();
  const renew = useMakeInquiry(({ id }) => {
    navigation.setParams({ inquiryId: id });
    onRenewed();
  });
  return (
    <>
      <InquiryFailure error={renew.error} />
      {renew.isSlow && <StillAskingBiller />}
      {!renew.error && !renew.isSlow && (
        <Notice
          tone="pending"
          icon="clock"
          message={format.error({ code: 'inquiry_expired', details: {} })}
        />
      )}
      <Button
        label={strings.newInquiry}
        busy={renew.isRunning}
        onPress={() => renew.run({ billerCode, customerId })}
      />
    </>
  );
}
