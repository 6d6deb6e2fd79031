import { useState } from 'react';
import { useIsOffline } from '../hooks/useIsOffline';
import { useStrings } from '../hooks/useStrings';
import type { ScreenProps } from '../navigation/routes';
import { counterStrings } from '../strings/counter';
import { historyStrings } from '../strings/history';
import {
  Button,
  ChipRow,
  ErrorNotice,
  NotLoaded,
  Notice,
  Screen,
} from './common';
import { DayFigures, useDayClose, useExport } from './counter';
import { PERIODS, PeriodChip, daysOf, orToday, useToday } from './history';
import type { Period } from './history';

const BOUNDED_PERIODS = PERIODS.filter((period) => period !== 'all');

export function DayCloseScreen({ navigation }: ScreenProps<'DayClose'>) {
  const strings = useStrings(counterStrings);
  const { filters } = useStrings(historyStrings);
  const isOffline = useIsOffline();
  const [period, setPeriod] = useState<Period>('today');
  const days = daysOf(orToday(period), useToday());
  const { data, error, refresh } = useDayClose(days);
  const exporting = useExport(days);

  return (
    <Screen
      title={strings.dayClose}
      onRefresh={refresh}
      footer={
        <>
          <ErrorNotice error={exporting.error} />
          <Button
            compact
            icon="share"
            label={strings.export}
            busy={exporting.isRunning}
            disabled={isOffline}
            onPress={exporting.run}
          />
        </>
      }
    >
      <ChipRow label={filters}>
        <PeriodChip
          periods={BOUNDED_PERIODS}
          period={period}
          onChange={setPeriod}
        />
      </ChipRow>
      {data && error && (
        <Notice tone="pending" message={strings.notRefreshed} />
      )}
      {data ? (
        <DayFigures close={data} />
      ) : (
        <NotLoaded error={error} onRetry={refresh} />
      )}
      <Button
        compact
        variant="text"
        icon="wallet"
        label={strings.unpaid}
        onPress={() => navigation.navigate('Unpaid')}
      />
    </Screen>
  );
}
