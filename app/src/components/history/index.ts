export { FilterBar } from './components/FilterBar';
export { HistoryRow } from './components/HistoryRow';
export { NoHistory } from './components/NoHistory';
export { Totals } from './components/Totals';
export { useHistory } from './hooks/useHistory';
export { useSalesReport } from './hooks/useSalesReport';
export { useToday } from './hooks/useToday';
export { NO_FILTER, daysOf, orToday } from './utils/historyFilter';
