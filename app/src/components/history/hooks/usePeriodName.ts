import { useLanguage } from '../../../hooks/useLanguage';
import { useStrings } from '../../../hooks/useStrings';
import { historyStrings } from '../../../strings/history';
import { formatDaySpan } from '../../../utils/dates';
import type { Period } from '../utils/historyFilter';

export function usePeriodName(period: Period): string {
  const strings = useStrings(historyStrings);
  const language = useLanguage();
  return typeof period === 'string'
    ? strings.periods[period]
    : formatDaySpan(period, language);
}
