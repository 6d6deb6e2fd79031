import { useMarkSeen } from '../hooks/useMarkSeen';
import { useNewSale } from '../hooks/useNewSale';
import { useStrings } from '../hooks/useStrings';
import type { ScreenProps } from '../navigation/routes';
import { batchStrings } from '../strings/batch';
import { commonStrings } from '../strings/common';
import { orderStrings } from '../strings/orders';
import { Button, ButtonRow, NotLoaded, Screen } from './common';
import { BatchSerials, RetryFailed, useBatch } from './vouchers';

export function BatchScreen({ route, navigation }: ScreenProps<'Batch'>) {
  const strings = useStrings(batchStrings);
  const common = useStrings(commonStrings);
  const { batchId } = route.params;
  const { data: batch, error, refresh } = useBatch(batchId);
  const { newSale } = useStrings(orderStrings);
  const startNew = useNewSale(batch?.first.categoryCode);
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
          <ButtonRow>
            <Button
              compact
              variant="secondary"
              label={common.done}
              onPress={navigation.popToTop}
            />
            {startNew && (
              <Button compact icon="plus" label={newSale} onPress={startNew} />
            )}
          </ButtonRow>
        )
      }
    >
      <BatchSerials batch={batch} onRefresh={refresh} />
    </Screen>
  );
}
