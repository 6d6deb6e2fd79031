import { useNavigation } from '@react-navigation/native';
import type { LedgerEntry } from '@topup/contract';
import { memo } from 'react';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { depositStrings } from '../../../strings/deposit';
import { destinationWithZone } from '../../../utils/destinations';
import { MoneyRow, Text } from '../../common';
import { methodName } from '../utils/methods';

interface StatementRowProps {
  entry: LedgerEntry;
}

const ICONS = {
  deposit: 'arrowDown',
  purchase: 'arrowUp',
  refund: 'refund',
  adjustment: 'edit',
  payout: 'arrowUp',
} as const;

export const StatementRow = memo(function ListedEntry({
  entry,
}: StatementRowProps) {
  const strings = useStrings(depositStrings);
  const format = useFormat();
  const navigation = useNavigation();
  const { type, refId, depositMethod, destination, zoneId } = entry;
  const isMoneyIn = entry.amount > 0;
  const subject = depositMethod
    ? methodName(depositMethod, strings)
    : entry.productName;
  const kind = type === 'purchase' && subject ? null : strings.entryTypes[type];
  const detail = destination
    ? destinationWithZone({ destination, zoneId })
    : entry.explanation;

  function open() {
    if (entry.refKind === 'deposit') {
      navigation.navigate('Deposit', { depositId: refId });
    } else {
      navigation.navigate('Status', { transactionId: refId });
    }
  }

  return (
    <MoneyRow
      icon={ICONS[type]}
      tone={isMoneyIn ? 'success' : 'secondary'}
      title={[kind, subject].filter(Boolean).join(': ')}
      amount={`${isMoneyIn ? '+' : ''}${format.rupiah(entry.amount)}`}
      isMoneyIn={isMoneyIn}
      detail={
        detail ? (
          <Text
            size="small"
            font={destination ? 'mono' : 'regular'}
            color="secondary"
          >
            {detail}
          </Text>
        ) : null
      }
      date={format.shortDateTime(entry.createdAt)}
      note={
        <Text size="caption" color="secondary">
          {strings.balanceAfter(format.rupiah(entry.balanceAfter))}
        </Text>
      }
      onPress={entry.refKind ? open : undefined}
    />
  );
});
