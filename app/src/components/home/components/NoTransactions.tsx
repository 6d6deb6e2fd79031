import { useNavigation } from '@react-navigation/native';
import { useBalance } from '../../../hooks/useBalance';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useStrings } from '../../../hooks/useStrings';
import { categoryRoute } from '../../../navigation/categoryRoute';
import { commonStrings } from '../../../strings/common';
import { homeStrings } from '../../../strings/home';
import { Button, EmptyState } from '../../common';

/** Its Buy button opens the first category, or Top Up Balance at a zero balance. */
export function NoTransactions() {
  const navigation = useNavigation();
  const strings = useStrings(homeStrings);
  const common = useStrings(commonStrings);
  const firstCategory = useCatalogue().data?.categories[0];
  const balance = useBalance();
  const isOffline = useIsOffline();

  function buy() {
    if (balance === 0 || !firstCategory) navigation.navigate('TopUp');
    else navigation.navigate(...categoryRoute(firstCategory));
  }

  return (
    <EmptyState
      icon="receipt"
      title={common.noTransactions}
      message={strings.firstPurchase}
    >
      <Button compact label={common.buy} disabled={isOffline} onPress={buy} />
    </EmptyState>
  );
}
