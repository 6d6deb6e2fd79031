import type { Rupiah } from '@topup/contract';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useIsScreenShort } from '../../../hooks/useIsScreenShort';
import type { Quote } from '../../../hooks/useShop';
import { useStrings } from '../../../hooks/useStrings';
import { billStrings } from '../../../strings/bills';
import { orderStrings } from '../../../strings/orders';
import { pricingStrings } from '../../../strings/pricing';
import { productStrings } from '../../../strings/products';
import { spacing } from '../../../theme';
import { destinationWithZone } from '../../../utils/destinations';
import { readablePeriods } from '../../bills';
import {
  Card,
  DetailRow,
  Divider,
  IconTile,
  Text,
  categoryIcon,
} from '../../common';
import { packageSummary } from '../../packages';
import type { Owner } from '../../products';
import { soleDestination, totalOf } from '../utils/purchase';
import type { Purchase } from '../utils/purchase';

interface PurchaseSummaryProps {
  purchase: Purchase;
  owner: Owner;
  quote: Quote;
  /** Negative for a shortfall; undefined when it cannot be told. */
  balanceAfter: Rupiah | undefined;
}

export function PurchaseSummary({
  purchase,
  owner,
  quote,
  balanceAfter,
}: PurchaseSummaryProps) {
  const { category, product, destinations, zoneId, amount, inquiry } = purchase;
  const strings = useStrings(orderStrings);
  const products = useStrings(productStrings);
  const pricing = useStrings(pricingStrings);
  const bill = useStrings(billStrings);
  const { rupiah, language } = useFormat();
  const isShort = useIsScreenShort();
  const destination = soleDestination(purchase);
  const customerName =
    owner.state === 'found' ? owner.customerName : inquiry?.customerName;
  const contents = product.callPackage
    ? packageSummary(product.callPackage, language)
    : product.description;

  return (
    <Card style={isShort ? styles.closeCard : styles.card}>
      <View style={styles.heading}>
        {!isShort && <IconTile name={categoryIcon(category.code)} />}
        <View style={styles.words}>
          <Text size="heading" font="monoBold">
            {destination
              ? destinationWithZone({ destination, zoneId })
              : `${destinations[0]} … ${destinations.at(-1)}`}
          </Text>
          {customerName && (
            <Text font="bold" color="accent">
              {customerName}
            </Text>
          )}
          <Text size="small" font="semibold" color="secondary">
            {product.name}
          </Text>
        </View>
      </View>
      <Divider />
      {!destination && (
        <>
          <DetailRow label={strings.vouchers} value={destinations.length} />
          <DetailRow
            label={strings.priceEach}
            value={quote.write(quote.sellPrice)}
          />
        </>
      )}
      {amount !== undefined && (
        <>
          <DetailRow label={products.amount} value={rupiah(amount)} />
          <DetailRow
            label={products.fee}
            value={quote.write(quote.sellPrice - amount)}
          />
        </>
      )}
      <DetailRow
        strong
        label={
          destination && !inquiry && !amount ? strings.price : strings.total
        }
        value={quote.write(quote.sellPrice * destinations.length)}
      />
      {quote.showsCostApart && (
        <DetailRow label={pricing.yourCost} value={rupiah(totalOf(purchase))} />
      )}
      {balanceAfter !== undefined && !quote.areCostsHidden && (
        <DetailRow
          label={balanceAfter < 0 ? strings.shortBy : strings.balanceAfter}
          value={rupiah(Math.abs(balanceAfter))}
          color={balanceAfter < 0 ? 'failure' : 'text'}
        />
      )}
      {inquiry ? (
        <DetailRow
          label={bill.period}
          value={readablePeriods(inquiry.period, language)}
        />
      ) : (
        contents !== '' && (
          <Text size="small" color="muted">
            {contents}
          </Text>
        )
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  closeCard: {
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    marginTop: -spacing.sm,
  },
  heading: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.xs },
  words: { flex: 1 },
});
