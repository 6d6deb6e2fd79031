import { RefreshControl } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { colors } from '../../theme';

/** The `refreshControl` of a scroll view or list. */
export function usePullToRefresh(onRefresh?: () => Promise<unknown>) {
  const { run, isRunning } = useAction(async () => onRefresh?.());
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRunning}
        onRefresh={run}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.raised}
      />
    )
  );
}
