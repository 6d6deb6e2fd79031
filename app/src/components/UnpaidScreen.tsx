import { useMemo, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { useStrings } from '../hooks/useStrings';
import { counterStrings } from '../strings/counter';
import { spacing } from '../theme';
import {
  Card,
  DetailRow,
  EmptyState,
  NotLoaded,
  Notice,
  RowSpace,
  Screen,
  usePullToRefresh,
} from './common';
import {
  PaidDialog,
  UnpaidHeading,
  UnpaidRow,
  byCustomer,
  useUnpaid,
} from './counter';
import type { Debtor } from './counter';

export function UnpaidScreen() {
  const strings = useStrings(counterStrings);
  const { rupiah } = useFormat();
  const { data, error, refresh } = useUnpaid();
  const debtors = useMemo(() => byCustomer(data ?? []), [data]);
  const [paying, setPaying] = useState<Debtor>();
  const owed = debtors.reduce((sum, { total }) => sum + total, 0);

  return (
    <Screen title={strings.unpaid} scroll={false}>
      <SectionList
        sections={debtors}
        renderSectionHeader={({ section }) => (
          <UnpaidHeading debtor={section} onPaid={() => setPaying(section)} />
        )}
        renderItem={({ item }) => <UnpaidRow sale={item} />}
        ItemSeparatorComponent={RowSpace}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={
          <>
            {data && error && (
              <Notice tone="pending" message={strings.notRefreshed} />
            )}
            {debtors.length > 0 && (
              <Card>
                <DetailRow
                  strong
                  label={strings.owedInAll}
                  value={rupiah(owed)}
                />
              </Card>
            )}
          </>
        }
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={
          data ? (
            <EmptyState
              icon="wallet"
              title={strings.noUnpaid}
              message={strings.noUnpaidHelp}
            />
          ) : (
            <NotLoaded error={error} onRetry={refresh} />
          )
        }
        refreshControl={usePullToRefresh(refresh)}
        tabIndex={0}
        contentContainerStyle={styles.content}
      />
      {paying && (
        <PaidDialog debtor={paying} onClose={() => setPaying(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { gap: spacing.sm },
});
