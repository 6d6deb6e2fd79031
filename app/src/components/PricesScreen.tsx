import { PRODUCTS_FOUND_MAX } from '@topup/contract';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useStrings } from '../hooks/useStrings';
import { pricingStrings } from '../strings/pricing';
import { spacing } from '../theme';
import {
  NotLoaded,
  Notice,
  RowSpace,
  Screen,
  SearchField,
  SectionTitle,
  Text,
  usePullToRefresh,
} from './common';
import {
  HideCosts,
  ProductPriceDialog,
  ProductPriceRow,
  Rules,
  usePricedProducts,
} from './pricing';
import type { PricedProduct } from './pricing';

export function PricesScreen() {
  const strings = useStrings(pricingStrings);
  const [search, setSearch] = useState('');
  const { products, unprofitableCount, error, refresh } =
    usePricedProducts(search);
  const [editing, setEditing] = useState<PricedProduct>();
  const note = (text: string) => (
    <Text size="small" color="muted" style={styles.note}>
      {text}
    </Text>
  );

  return (
    <Screen title={strings.title} scroll={false}>
      <View style={styles.search}>
        <SearchField label={strings.search} onSearch={setSearch} />
      </View>
      <FlatList
        data={products}
        keyExtractor={({ productCode }) => productCode}
        renderItem={({ item }) => (
          <ProductPriceRow product={item} onPress={setEditing} />
        )}
        ItemSeparatorComponent={RowSpace}
        ListHeaderComponent={
          search ? null : (
            <View style={styles.header}>
              {unprofitableCount > 0 && (
                <Notice
                  tone="pending"
                  icon="tag"
                  message={strings.countUnprofitable(unprofitableCount)}
                />
              )}
              <Rules />
              <HideCosts />
              <SectionTitle title={strings.singlePrices} />
            </View>
          )
        }
        ListEmptyComponent={
          products ? (
            note(search ? strings.noMatch : strings.noSavedPrices)
          ) : (
            <NotLoaded error={error} onRetry={refresh} />
          )
        }
        ListFooterComponent={
          search && products?.length === PRODUCTS_FOUND_MAX
            ? note(strings.moreMatch)
            : null
        }
        refreshControl={usePullToRefresh(refresh)}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {editing && (
        <ProductPriceDialog
          product={editing}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  content: { padding: spacing.lg, paddingTop: 0 },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  note: { paddingVertical: spacing.xs },
});
