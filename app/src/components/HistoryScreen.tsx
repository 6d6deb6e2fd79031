import type { Transaction } from '@topup/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ListRenderItem } from 'react-native';
import { useIsOffline } from '../hooks/useIsOffline';
import { useIsShop } from '../hooks/useShop';
import { useStrings } from '../hooks/useStrings';
import type { ScreenProps } from '../navigation/routes';
import { counterStrings } from '../strings/counter';
import { historyStrings } from '../strings/history';
import { spacing } from '../theme';
import { dayStartMs, toDateRange } from '../utils/dates';
import { IconButton, Notice, PagedList, Screen, SearchField } from './common';
import {
  FilterBar,
  HistoryRow,
  NO_FILTER,
  NoHistory,
  Totals,
  daysOf,
  orToday,
  useHistory,
  useSalesReport,
  useToday,
} from './history';

export function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const { dayClose } = useStrings(counterStrings);
  const isShop = useIsShop();
  const strings = useStrings(historyStrings);
  const isOffline = useIsOffline();
  const [filter, setFilter] = useState(NO_FILTER);
  const [search, setSearch] = useState('');
  const [timesCleared, setTimesCleared] = useState(0);

  const today = useToday();
  const range =
    filter.period === 'all' ? {} : toDateRange(daysOf(filter.period, today));
  const { status, category } = filter;
  const query = { ...range, status, category, q: search || undefined };
  const { list, isFiltered, isPartial } = useHistory(query);
  const totalled = orToday(filter.period);
  const report = useSalesReport(toDateRange(daysOf(totalled, today)));
  const hasTotals = !search && !status && Boolean(list.items?.length);

  const renderRow: ListRenderItem<Transaction> = ({ item, index }) => {
    const newer = list.items?.[index - 1];
    const startsDay =
      !newer || dayStartMs(newer.createdAt) !== dayStartMs(item.createdAt);
    return (
      <HistoryRow
        transaction={item}
        isGrouped={!search}
        startsDay={startsDay}
      />
    );
  };

  async function refresh() {
    await Promise.all([list.refresh(), report.refresh()]);
  }

  function clearFilters() {
    setFilter(NO_FILTER);
    setSearch('');
    setTimesCleared(timesCleared + 1);
  }

  return (
    <Screen
      title={strings.title}
      scroll={false}
      headerActions={
        isShop && (
          <IconButton
            icon="calendar"
            label={dayClose}
            onPress={() => navigation.navigate('DayClose')}
          />
        )
      }
    >
      <View style={styles.controls}>
        <SearchField
          key={timesCleared}
          label={strings.search}
          onSearch={setSearch}
        />
        <FilterBar filter={filter} onChange={setFilter} />
      </View>
      <PagedList
        // Other filters are another list, which opens at its top.
        key={JSON.stringify(query)}
        list={{ ...list, refresh }}
        renderItem={renderRow}
        header={
          <View style={styles.header}>
            {isPartial && (
              <Notice tone="pending" message={strings.onlyKeptSales} />
            )}
            {!isPartial && list.items && list.error && !isOffline && (
              <Notice tone="pending" message={strings.notRefreshed} />
            )}
            {hasTotals && (
              <Totals
                report={report}
                filter={{ ...filter, period: totalled }}
              />
            )}
          </View>
        }
        empty={
          <NoHistory isFiltered={isFiltered} onClearFilters={clearFilters} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  controls: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
