import type { Transaction, TransactionStatus } from '@topup/contract';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { ListRenderItem } from 'react-native';
import { useArePendingSalesBehind } from '../../../hooks/useArePendingSalesBehind';
import { useStrings } from '../../../hooks/useStrings';
import { batchStrings } from '../../../strings/batch';
import { spacing } from '../../../theme';
import {
  CannotRefresh,
  Chip,
  ChipRow,
  Notice,
  RowSpace,
  usePullToRefresh,
} from '../../common';
import { SellingPriceControl } from '../../pricing';
import { BATCH_STATES } from '../../../utils/batchTally';
import type { Batch } from '../../../utils/batchTally';
import { BatchProgress } from './BatchProgress';
import { SerialRow } from './SerialRow';
import { ShareBatch } from './ShareBatch';

interface BatchSerialsProps {
  batch: Batch;
  onRefresh: () => Promise<unknown>;
}

const renderSerial: ListRenderItem<Transaction> = ({ item }) => (
  <SerialRow transaction={item} />
);

export function BatchSerials({ batch, onRefresh }: BatchSerialsProps) {
  const strings = useStrings(batchStrings);
  const isBehind = useArePendingSalesBehind();
  const [chosen, setChosen] = useState<TransactionStatus | 'all'>('all');
  const states = BATCH_STATES.filter((state) => batch[state].length > 0);
  // The pending ones settle while they are being looked at.
  const shown = batch[chosen].length > 0 ? chosen : 'all';
  const [sold] = batch.success;
  const hasMixedPrices = batch.success.some(
    ({ sellPrice }) => sellPrice !== sold?.sellPrice
  );

  const header = (
    <View style={styles.header}>
      <BatchProgress batch={batch} />
      {batch.pending.length > 0 &&
        (isBehind ? (
          <CannotRefresh />
        ) : (
          <Notice icon="clock" message={strings.carriesOn} />
        ))}
      {sold && <SellingPriceControl wholeBatch transaction={sold} />}
      {hasMixedPrices && <Notice message={strings.mixedPrices} />}
      <ShareBatch batch={batch} />
      {states.length > 1 && (
        <ChipRow label={strings.show}>
          {(['all', ...states] as const).map((state) => (
            <Chip
              key={state}
              label={state === 'all' ? strings.all : strings.states[state]}
              selected={state === shown}
              onPress={() => setChosen(state)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );

  return (
    <FlatList
      data={batch[shown]}
      renderItem={renderSerial}
      ItemSeparatorComponent={RowSpace}
      ListHeaderComponent={header}
      refreshControl={usePullToRefresh(onRefresh)}
      tabIndex={0}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
