import type { SavedPrice } from '@topup/contract';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStrings } from '../hooks/useStrings';
import type { ScreenProps } from '../navigation/routes';
import { pricingStrings } from '../strings/pricing';
import { spacing } from '../theme';
import {
  Button,
  EmptyState,
  NotLoaded,
  Screen,
  Text,
  usePullToRefresh,
} from './common';
import { RemovePriceDialog, SavedPriceRow, useSavedPrices } from './pricing';

export function SavedPricesScreen({ navigation }: ScreenProps<'SavedPrices'>) {
  const strings = useStrings(pricingStrings);
  const { data: prices, error, refresh } = useSavedPrices();
  const [removing, setRemoving] = useState<SavedPrice>();

  return (
    <Screen title={strings.savedPrices} scroll={false}>
      <FlatList
        data={prices}
        keyExtractor={({ productCode }) => productCode}
        renderItem={({ item }) => (
          <SavedPriceRow saved={item} onRemove={() => setRemoving(item)} />
        )}
        ListHeaderComponent={
          prices?.length ? (
            <Text size="small" color="muted">
              {strings.savedPricesHelp}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          prices ? (
            <EmptyState
              icon="tag"
              title={strings.noSavedPrices}
              message={strings.noSavedPricesHelp}
            >
              <Button
                label={strings.openHistory}
                onPress={() => navigation.navigate('History')}
              />
            </EmptyState>
          ) : (
            <NotLoaded error={error} onRetry={refresh} />
          )
        }
        refreshControl={usePullToRefresh(refresh)}
        tabIndex={0}
        contentContainerStyle={styles.content}
      />
      {removing && (
        <RemovePriceDialog
          saved={removing}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
});
