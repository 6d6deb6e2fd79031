import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../hooks/useFormat';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useStrings } from '../../hooks/useStrings';
import type { ApiError } from '../../services/api/ApiError';
import { commonStrings } from '../../strings/common';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Shimmer } from './Shimmer';

interface NotLoadedProps {
  error: ApiError | undefined;
  onRetry: () => Promise<unknown>;
  rows?: number;
}

/** Stands in for data that is not there: loading, offline or failed. */
export function NotLoaded({ error, onRetry, rows }: NotLoadedProps) {
  const strings = useStrings(commonStrings);
  const format = useFormat();
  const isOffline = useIsOffline();
  const retry = useAction(onRetry);
  if (!error) return <Shimmer rows={rows} />;
  return (
    <EmptyState
      icon={isOffline ? 'offline' : 'warning'}
      title={isOffline ? strings.unavailableOffline : strings.couldNotLoad}
      message={isOffline ? strings.unavailableOfflineHelp : format.error(error)}
    >
      <Button
        compact
        variant="secondary"
        icon="refresh"
        label={strings.retry}
        busy={retry.isRunning}
        onPress={retry.run}
      />
    </EmptyState>
  );
}
