import type { BillInquiry } from '@topup/contract';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import type { Quote } from '../../../hooks/useShop';
import { useStrings } from '../../../hooks/useStrings';
import { billStrings } from '../../../strings/bills';
import { pricingStrings } from '../../../strings/pricing';
import { spacing } from '../../../theme';
import { Badge, Card, Countdown, DetailRow, Divider, Text } from '../../common';
import { BillRows } from './BillRows';

interface InquiryCardProps {
  inquiry: BillInquiry;
  quote: Quote;
  hasExpired: boolean;
}

export function InquiryCard({ inquiry, quote, hasExpired }: InquiryCardProps) {
  const strings = useStrings(billStrings);
  const { yourCost } = useStrings(pricingStrings);
  const format = useFormat();
  return (
    <Card>
      <View style={styles.customer}>
        <Text size="heading" font="bold">
          {inquiry.customerName}
        </Text>
        {inquiry.months > 1 && (
          <Badge
            tone="pending"
            icon="warning"
            label={strings.arrears(inquiry.months)}
          />
        )}
      </View>
      <BillRows bill={inquiry} total={quote.sellPrice} />
      <Divider />
      <DetailRow
        strong
        label={strings.total}
        value={quote.write(quote.sellPrice)}
      />
      {quote.showsCostApart && (
        <DetailRow label={yourCost} value={format.rupiah(inquiry.total)} />
      )}
      {hasExpired ? (
        <Text size="small" font="semibold" color="pending" align="right">
          {strings.expired}
        </Text>
      ) : (
        <Countdown
          until={inquiry.expiresAt}
          phrase={strings.validFor}
          size="small"
          color="muted"
          align="right"
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  customer: { alignItems: 'flex-start', gap: spacing.xs },
});
