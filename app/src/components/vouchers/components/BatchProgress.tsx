import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useAreCostsHidden } from '../../../hooks/useShop';
import { useStrings } from '../../../hooks/useStrings';
import { batchStrings } from '../../../strings/batch';
import { colors, radii, spacing } from '../../../theme';
import {
  Card,
  DetailRow,
  Divider,
  STATUS_LOOKS,
  StatusBadge,
  Text,
} from '../../common';
import { BATCH_STATES, sumOf } from '../../../utils/batchTally';
import type { Batch } from '../../../utils/batchTally';

interface BatchProgressProps {
  batch: Batch;
}

/** Settled serials fill the bar from the left; pending ones are its empty end. */
const BAR_FILLS = [
  ['success', colors[STATUS_LOOKS.success.tone]],
  ['refunded', colors[STATUS_LOOKS.refunded.tone]],
  ['pending', colors.line],
] as const;

export function BatchProgress({ batch }: BatchProgressProps) {
  const strings = useStrings(batchStrings);
  const format = useFormat();
  const areCostsHidden = useAreCostsHidden();
  const { first, all, success, pending, refunded } = batch;
  const isPresent = (state: (typeof BATCH_STATES)[number]) =>
    batch[state].length > 0;

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text size="small" color="secondary" align="center">
          {first.productName}
        </Text>
        <Text size="title" font="bold" align="center" aria-live="polite">
          {strings.activatedOf(success.length, all.length)}
        </Text>
        <Text size="caption" color="muted" align="center">
          {format.dateTime(first.createdAt)}
        </Text>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={strings.progress}
        aria-valuemin={0}
        aria-valuemax={all.length}
        aria-valuenow={all.length - pending.length}
        style={styles.bar}
      >
        {BAR_FILLS.filter(([state]) => isPresent(state)).map(
          ([state, backgroundColor]) => (
            <View
              key={state}
              style={{ flex: batch[state].length, backgroundColor }}
            />
          )
        )}
      </View>
      <View style={styles.legend}>
        {BATCH_STATES.filter(isPresent).map((state) => (
          <StatusBadge
            key={state}
            status={state}
            label={`${batch[state].length} ${strings.states[state].toLowerCase()}`}
          />
        ))}
      </View>
      <Divider />
      <DetailRow
        label={areCostsHidden ? strings.sales : strings.charged}
        value={format.rupiah(
          sumOf(
            [...success, ...pending],
            areCostsHidden ? 'sellPrice' : 'price'
          )
        )}
      />
      {refunded.length > 0 && !areCostsHidden && (
        <DetailRow
          label={strings.refunded}
          color="success"
          value={format.rupiah(sumOf(refunded, 'price'))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  heading: { gap: spacing.xxs },
  bar: {
    height: 10,
    flexDirection: 'row',
    gap: spacing.xxs,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
