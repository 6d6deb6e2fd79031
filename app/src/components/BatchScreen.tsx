import { useMarkSeen } from '../hooks/useMarkSeen';
import { useStrings } from '../hooks/useStrings';
import type { ScreenProps } from '../navigation/routes';
import { batchStrings } from '../strings/batch';
import { commonStrings } from '../strings/common';
import { Button, NotLoaded, Screen } from './common';
import { BatchSerials, RetryFailed, useBatch } from './vouchers';

export function BatchScreen({ route, navigation }: ScreenProps<'Batch'>) {
  const strings = useStrings(batchStrings);
  const common = useStrings(commonStrings);
  const { batchId } = route.params;
  const { data: batch, error, refresh } = useBatch(batchId);
  useMarkSeen(batch?.all);

  if (!batch) {
    return (
      <Screen title={strings.title}>
        <NotLoaded error={error} onRetry={refresh} />
      </Screen>
    );
  }
  return (
    <Screen
      title={strings.title}
      scroll={false}
      tells={({ id }) => id === batchId}
      footer={
        batch.refunded.length > 0 ? (
          <RetryFailed batchId={batchId} batch={batch} />
        ) : (
          <Button label={common.done} onPress={() => navigation.popToTop()} />
        )
      }
    >
      <BatchSerials batch={batch} onRefresh={refresh} />
    </Screen>
  );
}
