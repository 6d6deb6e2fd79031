import type { Transaction } from '@topup/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useAreCostsHidden } from '../../../hooks/useShop';
import { useStrings } from '../../../hooks/useStrings';
import { pricingStrings } from '../../../strings/pricing';
import { spacing } from '../../../theme';
import { Button, Card, Text } from '../../common';
import { Margin } from './Margin';
import { SellingPriceDialog } from './SellingPriceDialog';

interface SellingPriceControlProps {
  transaction: Transaction;
  /** Prices every serial of the transaction's batch. */
  wholeBatch?: boolean;
}

/** Absent unless the transaction succeeded. */
export function SellingPriceControl(sale: SellingPriceControlProps) {
  const strings = useStrings(pricingStrings);
  const format = useFormat();
  const isOffline = useIsOffline();
  const areCostsHidden = useAreCostsHidden();
  const [isEditing, setIsEditing] = useState(false);
  const { status, price, sellPrice } = sale.transaction;
  if (status !== 'success') return null;
  return (
    <Card style={styles.card}>
      <View testID="selling-price" style={styles.figures}>
        <Text size="small" color="muted">
          {sale.wholeBatch ? strings.priceOfEach : strings.sellingPrice}
        </Text>
        <Text size="heading" font="bold">
          {format.rupiah(sellPrice)}
        </Text>
        {!areCostsHidden && <Margin cost={price} sellPrice={sellPrice} />}
      </View>
      <Button
        compact
        variant="secondary"
        icon="edit"
        label={strings.edit}
        accessibleName={strings.editSellingPrice}
        disabled={isOffline}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <SellingPriceDialog {...sale} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  figures: { flex: 1, alignItems: 'flex-start', gap: spacing.xxs },
});
