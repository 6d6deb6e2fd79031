import type { SavedPrice } from '@topup/contract';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useStrings } from '../../../hooks/useStrings';
import { pricingStrings } from '../../../strings/pricing';
import { colors, radii, spacing } from '../../../theme';
import { IconButton, IconTile, Text, categoryIcon } from '../../common';
import { Margin } from './Margin';

interface SavedPriceRowProps {
  saved: SavedPrice;
  onRemove: () => void;
}

export function SavedPriceRow({ saved, onRemove }: SavedPriceRowProps) {
  const strings = useStrings(pricingStrings);
  const format = useFormat();
  return (
    <View style={styles.row}>
      <IconTile name={categoryIcon(saved.categoryCode)} />
      <View style={styles.words}>
        <Text size="small" font="semibold">
          {saved.productName}
        </Text>
        <View style={styles.figures}>
          <Text font="bold">{format.rupiah(saved.sellPrice)}</Text>
          {!saved.isFee && (
            <Margin cost={saved.basePrice} sellPrice={saved.sellPrice} />
          )}
        </View>
        <Text size="caption" color="muted">
          {saved.isFee
            ? strings.feePerBill
            : strings.cost(format.rupiah(saved.basePrice))}
        </Text>
      </View>
      <IconButton
        icon="trash"
        color="secondary"
        label={strings.removeWhat(saved.productName)}
        disabled={useIsOffline()}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginTop: spacing.sm,
    padding: spacing.md,
    paddingRight: 0,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  words: { flex: 1, gap: spacing.xxs, paddingLeft: spacing.md },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
