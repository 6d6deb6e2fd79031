import type { Transaction } from '@topup/contract';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useStrings } from '../../../hooks/useStrings';
import { orderStrings } from '../../../strings/orders';
import { receiptStrings } from '../../../strings/receipt';
import { shownSerial } from '../../../utils/saleChanges';
import { Card, CopyButton, Notice, SerialNumber, Text } from '../../common';

interface SerialCardProps {
  transaction: Transaction;
}

/** A longer SN at twice the size would push everything else off the screen. */
const LARGE_UP_TO_LENGTH = 32;

export function SerialCard({ transaction }: SerialCardProps) {
  const { token, snIsRedeemable, awaitsCode } = transaction;
  const strings = useStrings(orderStrings);
  const { codeNotYet } = useStrings(receiptStrings);
  const isOffline = useIsOffline();
  const serial = shownSerial(transaction);

  if (awaitsCode) return <Notice icon="clock" message={codeNotYet} />;
  if (!serial) {
    return (
      <Notice
        icon="clock"
        message={
          snIsRedeemable && isOffline
            ? strings.serialNeedsConnection
            : strings.serialAwaited
        }
      />
    );
  }
  const name = token ? strings.token : strings.serial;
  return (
    <Card>
      <Text size="small" color="muted" align="center">
        {name}
      </Text>
      <SerialNumber
        value={serial}
        large={serial.length <= LARGE_UP_TO_LENGTH}
      />
      <CopyButton text={serial} what={name} />
    </Card>
  );
}
