import { usePagedList } from '../../../hooks/usePagedList';
import { fetchLedger } from '../../../services/api/deposits';
import { DEPOSIT_LIST } from '../../../stores/deposits';

export const useDeposits = () => usePagedList(DEPOSIT_LIST);

export const useStatement = () =>
  usePagedList({ key: 'statement', loadPage: fetchLedger, persist: true });
