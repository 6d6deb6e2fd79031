import { useCatalogue } from '../hooks/useCatalogue';
import { useIsOffline } from '../hooks/useIsOffline';
import { useStrings } from '../hooks/useStrings';
import { useUserName } from '../hooks/useUser';
import type { ScreenProps } from '../navigation/routes';
import { homeStrings } from '../strings/home';
import { IconButton, NotLoaded, Notice, Screen } from './common';
import { OwedNotice, WaitingDeposit } from './deposit';
import {
  BalanceCard,
  CategoryGrid,
  RecentSales,
  SellerNotices,
  useOverview,
} from './home';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const strings = useStrings(homeStrings);
  const name = useUserName();
  const isOffline = useIsOffline();
  const overview = useOverview();
  const catalogue = useCatalogue();
  const refresh = () => Promise.all([overview.refresh(), catalogue.refresh()]);

  return (
    <Screen
      title={name ? strings.greeting(name) : strings.home}
      onRefresh={refresh}
      headerActions={
        <>
          <IconButton
            icon="history"
            label={strings.history}
            onPress={() => navigation.navigate('History')}
          />
          <IconButton
            icon="user"
            label={strings.profile}
            onPress={() => navigation.navigate('Profile')}
          />
        </>
      }
    >
      {overview.data && overview.error && !isOffline && (
        <Notice tone="pending" message={strings.notRefreshed} />
      )}
      <BalanceCard hasFailed={overview.error !== undefined} />
      <OwedNotice />
      <SellerNotices catalogue={catalogue.data} />
      {overview.data?.waitingDeposits.map((deposit) => (
        <WaitingDeposit key={deposit.id} deposit={deposit} />
      ))}
      {catalogue.data && (
        <CategoryGrid categories={catalogue.data.categories} />
      )}
      {overview.data && <RecentSales sales={overview.data.recent} />}
      {!(catalogue.data && overview.data) && (
        <NotLoaded
          rows={3}
          error={catalogue.data ? overview.error : catalogue.error}
          onRetry={refresh}
        />
      )}
    </Screen>
  );
}
