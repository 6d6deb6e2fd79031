import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWatchlist } from '../../hooks/useWatchlist';
import type { WatchedOrder } from '../../hooks/useWatchlist';
import { colors, spacing } from '../../theme';
import { ConnectionStrips } from './ConnectionStrips';
import { NewsStrip } from './NewsStrip';
import { ScreenHeader } from './ScreenHeader';
import { usePullToRefresh } from './usePullToRefresh';
import { WatchlistButton } from './WatchlistButton';

interface ScreenProps {
  title: string;
  /** Icon buttons at the header's right. */
  headerActions?: ReactNode;
  /** The main action. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** Picks the watched orders that the content tells of, so that they are not told twice. */
  tells?: (order: WatchedOrder) => boolean;
  /** It is turned towards the customer of the sale with this id, so it names no other's number. */
  facesCustomerOf?: string;
  children: ReactNode;
}

export function Screen({
  title,
  headerActions,
  footer,
  scroll = true,
  onRefresh,
  tells,
  facesCustomerOf,
  children,
}: ScreenProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const refreshControl = usePullToRefresh(onRefresh);
  const watched = useWatchlist().filter((order) => !tells?.(order));
  const news = watched.find(({ isNews }) => isNews);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so that inset is not needed twice.
      keyboardVerticalOffset={-bottom}
      style={[styles.screen, { paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.bar, { paddingTop: top }]}>
        <ScreenHeader
          title={title}
          actions={
            <>
              <WatchlistButton orders={watched} />
              {headerActions}
            </>
          }
        />
      </View>
      <ConnectionStrips />
      {news && (
        <NewsStrip
          order={news}
          namesOrder={
            !facesCustomerOf ||
            news.sales.some(({ id }) => id === facesCustomerOf)
          }
        />
      )}
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      <View style={{ height: bottom }} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  bar: { backgroundColor: colors.card },
  body: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.lg },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.card,
  },
});
