import { useNavigation } from '@react-navigation/native';
import { categoryText } from '@topup/contract';
import type { Category } from '@topup/contract';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useLanguage } from '../../../hooks/useLanguage';
import { categoryRoute } from '../../../navigation/categoryRoute';
import { sizes, spacing } from '../../../theme';
import { IconTile, Text, Touchable, categoryIcon } from '../../common';

interface CategoryGridProps {
  categories: Category[];
}

/** Fits the longest word of a category's name at the ordinary text size. */
const TILE_MIN_WIDTH = 72;
const COLUMNS_MAX = 4;

const breakableAtSlashes = (name: string) => name.replace(/\//g, '/\u200b');

export function CategoryGrid({ categories }: CategoryGridProps) {
  const language = useLanguage();
  const isOffline = useIsOffline();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, sizes.widestPhone) - 2 * spacing.lg;
  const columns = Math.min(
    COLUMNS_MAX,
    Math.max(2, Math.floor(room / (TILE_MIN_WIDTH * fontScale)))
  );
  return (
    <View style={styles.grid}>
      {categories.map((category) => {
        const { name } = categoryText(category, language);
        return (
          <Touchable
            key={category.code}
            aria-label={name}
            disabled={isOffline}
            onPress={() => navigation.navigate(...categoryRoute(category))}
            style={[
              styles.tile,
              { width: `${Math.floor(1000 / columns) / 10}%` },
            ]}
          >
            <IconTile name={categoryIcon(category.code)} size={52} />
            <Text
              size="caption"
              font="semibold"
              color="secondary"
              align="center"
            >
              {breakableAtSlashes(name)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
});
