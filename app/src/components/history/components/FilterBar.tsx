import { useState } from 'react';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useLanguage } from '../../../hooks/useLanguage';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../strings/common';
import { historyStrings } from '../../../strings/history';
import { categoryText } from '../../../utils/categories';
import { Chip, ChipRow, RadioRow } from '../../common';
import { usePeriodName } from '../hooks/usePeriodName';
import { PERIODS } from '../utils/historyFilter';
import type { HistoryFilter, Period } from '../utils/historyFilter';
import { DaysDialog } from './DaysDialog';
import { OptionsDialog } from './OptionsDialog';
import type { Option } from './OptionsDialog';

interface FilterBarProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps) {
  const common = useStrings(commonStrings);
  const strings = useStrings(historyStrings);
  const language = useLanguage();
  const periodName = usePeriodName(filter.period);
  const catalogue = useCatalogue().data;
  const [open, setOpen] = useState<keyof HistoryFilter | 'days'>();

  const statuses: Option<HistoryFilter['status']>[] = [
    { value: undefined, label: strings.allStatuses },
    { value: 'success', label: common.status.success },
    { value: 'pending', label: common.status.pending },
    { value: 'failed', label: strings.failed },
  ];
  const categories: Option<HistoryFilter['category']>[] = [
    { value: undefined, label: strings.allCategories },
    ...(catalogue?.categories ?? []).map((category) => ({
      value: category.code,
      label: categoryText(category, language).name,
    })),
  ];
  const chosenIn = (options: Option<string | undefined>[], value?: string) =>
    value && options.find((option) => option.value === value)?.label;

  const close = () => setOpen(undefined);
  function choose(changes: Partial<HistoryFilter>) {
    close();
    onChange({ ...filter, ...changes });
  }

  return (
    <>
      <ChipRow label={strings.filters}>
        <Chip
          opensMenu
          label={filter.period === 'all' ? strings.dates : periodName}
          selected={filter.period !== 'all'}
          onPress={() => setOpen('period')}
        />
        <Chip
          opensMenu
          label={chosenIn(statuses, filter.status) ?? strings.status}
          selected={filter.status !== undefined}
          onPress={() => setOpen('status')}
        />
        <Chip
          opensMenu
          label={chosenIn(categories, filter.category) ?? strings.category}
          selected={filter.category !== undefined}
          onPress={() => setOpen('category')}
        />
      </ChipRow>
      {open === 'period' && (
        <OptionsDialog<Period>
          title={strings.dates}
          options={PERIODS.map((value) => ({
            value,
            label: strings.periods[value],
          }))}
          value={filter.period}
          onChoose={(period) => choose({ period })}
          onClose={close}
        >
          <RadioRow
            title={strings.chooseDates}
            isChosen={typeof filter.period !== 'string'}
            onPress={() => setOpen('days')}
          />
        </OptionsDialog>
      )}
      {open === 'days' && (
        <DaysDialog
          period={filter.period}
          onChoose={(period) => choose({ period })}
          onClose={close}
        />
      )}
      {open === 'status' && (
        <OptionsDialog
          title={strings.status}
          options={statuses}
          value={filter.status}
          onChoose={(status) => choose({ status })}
          onClose={close}
        />
      )}
      {open === 'category' && (
        <OptionsDialog
          title={strings.category}
          options={categories}
          value={filter.category}
          onChoose={(category) => choose({ category })}
          onClose={close}
        />
      )}
    </>
  );
}
