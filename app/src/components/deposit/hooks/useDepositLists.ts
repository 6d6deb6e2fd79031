import { usePagedList } from '../../../hooks/usePagedList';
import { fetchDeposits, fetchLedger } from '../../../services/api/deposits';

export const useDeposits = () =>
  usePagedList({ key: 'deposits', loadPage: fetchDeposits, persist: true });

export const useStatement = () =>
  usePagedList({ key: 'statement', loadPage: fetchLedger, persist: true });
