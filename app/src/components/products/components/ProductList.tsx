import type { Product } from '@topup/contract';
import { useCallback } from 'react';
import type { ComponentType, ReactElement, Ref } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import type { ListRenderItem } from 'react-native';
import { spacing } from '../../../theme';
import { RowSpace, Text } from '../../common';
import type { ProductListEntry } from '../utils/productSections';
import { ProductRow } from './ProductRow';
import type { ProductRowProps } from './ProductRow';

interface ProductListProps {
  entries: ProductListEntry[];
  onChoose: (product: Product) => void;
  /** Memoised, so that a change in the header re-renders no row. */
  Row?: ComponentType<ProductRowProps>;
  header: ReactElement;
  empty: ReactElement;
  ref?: Ref<FlatList<ProductListEntry>>;
}

export function ProductList({
  entries,
  onChoose,
  Row = ProductRow,
  header,
  empty,
  ref,
}: ProductListProps) {
  const renderEntry: ListRenderItem<ProductListEntry> = useCallback(
    ({ item }) =>
      'heading' in item ? (
        <Text
          role="heading"
          size="small"
          font="bold"
          color="secondary"
          style={styles.heading}
        >
          {item.heading}
        </Text>
      ) : (
        <Row product={item.product} onPress={onChoose} />
      ),
    [onChoose, Row]
  );
  return (
    <FlatList
      ref={ref}
      data={entries}
      renderItem={renderEntry}
      ItemSeparatorComponent={RowSpace}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      windowSize={5}
      // Clipping would take the keyboard from a field that scrolls out of view.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  heading: { marginTop: spacing.sm },
});
