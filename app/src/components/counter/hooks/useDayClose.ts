import { format } from 'date-fns/format';
import { useAction } from '../../../hooks/useAction';
import { useLanguage } from '../../../hooks/useLanguage';
import { useResource } from '../../../hooks/useResource';
import { fetchDayClose, fetchSalesCsv } from '../../../services/api/counter';
import { shareCsv } from '../../../services/shareCsv';
import { counterStrings } from '../../../strings/counter';
import { toDateRange } from '../../../utils/dates';
import type { DaySpan } from '../../../utils/dates';

/** It tells a spreadsheet that the file is UTF-8, and is dropped when a reply is read as text. */
const BYTE_ORDER_MARK = /^\ufeff?/;

export function useDayClose(days: DaySpan) {
  const range = toDateRange(days);
  return useResource({
    key: `close:${range.from}:${range.to}`,
    load: () => fetchDayClose(range),
    followsMoney: true,
  });
}

export function useExport(days: DaySpan) {
  const language = useLanguage();
  return useAction(async () => {
    const csv = await fetchSalesCsv({
      ...toDateRange(days),
      language,
      utcOffsetMinutes: -days.first.getTimezoneOffset(),
    });
    const dates = new Set(
      [days.first, days.last].map((day) => format(day, 'yyyy-MM-dd'))
    );
    const name = [counterStrings[language].fileName, ...dates].join('_');
    await shareCsv(name, csv.replace(BYTE_ORDER_MARK, '\ufeff'));
  });
}
