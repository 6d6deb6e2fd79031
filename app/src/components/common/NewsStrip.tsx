import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../hooks/useStrings';
import { useWatchedOrder } from '../../hooks/useWatchlist';
import type { WatchedOrder } from '../../hooks/useWatchlist';
import { watchlistStrings } from '../../strings/watchlist';
import { sizes, spacing, tints } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { WATCH_LOOKS } from './watchLooks';

interface NewsStripProps {
  order: WatchedOrder;
  namesOrder: boolean;
}

/** It does not scroll, so large system text must not let it fill the screen. */
const LARGEST_FONT_SCALE = 1.3;

export function NewsStrip({ order, namesOrder }: NewsStripProps) {
  const strings = useStrings(watchlistStrings);
  const { title, open, dismiss } = useWatchedOrder(order);
  const { tone, icon } = WATCH_LOOKS[order.kind];
  const action = open
    ? { label: strings.see, accessibleName: strings.seeOrder, onPress: open }
    : dismiss && { label: strings.dismiss, onPress: dismiss };
  return (
    <View
      testID="news"
      role={tone === 'failure' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.strip, { backgroundColor: tints[tone] }]}
    >
      <Icon name={icon} color={tone} size={18} />
      <View style={styles.words}>
        <Text
          size="small"
          font="bold"
          maxFontSizeMultiplier={LARGEST_FONT_SCALE}
        >
          {title}
        </Text>
        <Text
          size="caption"
          color="secondary"
          maxFontSizeMultiplier={LARGEST_FONT_SCALE}
        >
          {namesOrder ? order.summary : strings.anotherOrder}
        </Text>
      </View>
      {action && <Button compact variant="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
  },
  words: { flex: 1, paddingLeft: spacing.sm, paddingVertical: spacing.xs },
});
