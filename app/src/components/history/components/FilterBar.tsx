import { categoryText } from '@topup/contract';
import { useState } from 'react';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useLanguage } from '../../../hooks/useLanguage';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../strings/common';
import { historyStrings } from '../../../strings/history';
import { Chip, ChipRow, OptionsDialog } from '../../common';
import type { Option } from '../../common';
import { PERIODS } from '../utils/historyFilter';
import type { HistoryFilter } from '../utils/historyFilter';
import { PeriodChip } from './PeriodChip';

interface FilterBarProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps) {
  const common = useStrings(commonStrings);
  const strings = useStrings(historyStrings);
  const language = useLanguage();
  const catalogue = useCatalogue().data;
  const [open, setOpen] = useState<'status' | 'category'>();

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
        <PeriodChip
          periods={PERIODS}
          period={filter.period}
          onChange={(period) => choose({ period })}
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
