import { useState } from 'react';
import { useStrings } from '../../../hooks/useStrings';
import { historyStrings } from '../../../strings/history';
import type { DaySpan } from '../../../utils/dates';
import { Chip, OptionsDialog, RadioRow } from '../../common';
import { usePeriodName } from '../hooks/usePeriodName';
import type { Period } from '../utils/historyFilter';
import { DaysDialog } from './DaysDialog';

interface PeriodChipProps {
  periods: readonly Exclude<Period, DaySpan>[];
  period: Period;
  onChange: (period: Period) => void;
}

export function PeriodChip({ periods, period, onChange }: PeriodChipProps) {
  const strings = useStrings(historyStrings);
  const name = usePeriodName(period);
  const [open, setOpen] = useState<'periods' | 'days'>();
  const close = () => setOpen(undefined);
  function choose(chosen: Period) {
    close();
    onChange(chosen);
  }
  return (
    <>
      <Chip
        opensMenu
        label={period === 'all' ? strings.dates : name}
        selected={period !== 'all'}
        onPress={() => setOpen('periods')}
      />
      {open === 'periods' && (
        <OptionsDialog<Period>
          title={strings.dates}
          options={periods.map((value) => ({
            value,
            label: strings.periods[value],
          }))}
          value={period}
          onChoose={choose}
          onClose={close}
        >
          <RadioRow
            title={strings.chooseDates}
            isChosen={typeof period !== 'string'}
            onPress={() => setOpen('days')}
          />
        </OptionsDialog>
      )}
      {open === 'days' && (
        <DaysDialog period={period} onChoose={choose} onClose={close} />
      )}
    </>
  );
}
