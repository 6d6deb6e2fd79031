import { useNavigation } from '@react-navigation/native';
import { useBalance } from '../../../hooks/useBalance';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../strings/common';
import { historyStrings } from '../../../strings/history';
import { Button, EmptyState } from '../../common';

interface NoHistoryProps {
  isFiltered: boolean;
  onClearFilters: () => void;
}

export function NoHistory({ isFiltered, onClearFilters }: NoHistoryProps) {
  const common = useStrings(commonStrings);
  const strings = useStrings(historyStrings);
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const firstStep = useBalance() === 0 ? 'TopUp' : 'Home';

  return isFiltered ? (
    <EmptyState
      icon="search"
      title={strings.noMatch}
      message={strings.noMatchHelp}
    >
      <Button
        variant="secondary"
        label={strings.clearFilters}
        onPress={onClearFilters}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="receipt"
      title={common.noTransactions}
      message={strings.emptyHelp}
    >
      <Button
        label={common.buy}
        disabled={isOffline}
        onPress={() => navigation.navigate(firstStep, undefined, { pop: true })}
      />
    </EmptyState>
  );
}
