import { Fragment } from 'react';
import { useCatalogue } from '../hooks/useCatalogue';
import { useStrings } from '../hooks/useStrings';
import type { ScreenProps } from '../navigation/routes';
import { profileStrings } from '../strings/profile';
import {
  Button,
  Card,
  Divider,
  ListRow,
  NotLoaded,
  Screen,
  SectionTitle,
} from './common';
import {
  Identity,
  LanguagePicker,
  SellerLinks,
  SignOut,
  SupportContact,
  useFreshUser,
} from './profile';

const SECTIONS = [
  {
    heading: 'shop',
    links: [
      { route: 'Shop', label: 'shopDetails', icon: 'store' },
      { route: 'Prices', label: 'prices', icon: 'tag' },
      { route: 'DayClose', label: 'dayClose', icon: 'calendar' },
      { route: 'Unpaid', label: 'unpaid', icon: 'wallet' },
      { route: 'Deposits', label: 'deposits', icon: 'bank' },
      { route: 'Statement', label: 'statement', icon: 'list' },
    ],
  },
  {
    heading: 'security',
    links: [
      { route: 'ChangePin', label: 'changePin', icon: 'lock' },
      { route: 'ForgotPin', label: 'forgotPin', icon: 'key' },
    ],
  },
] as const;

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const strings = useStrings(profileStrings);
  const { data: user, error, refresh } = useFreshUser();
  const catalogue = useCatalogue().data;
  return (
    <Screen title={strings.profile}>
      {user ? (
        <Identity user={user} />
      ) : (
        <NotLoaded error={error} onRetry={refresh} rows={1} />
      )}
      {SECTIONS.map(({ heading, links }) => (
        <Fragment key={heading}>
          <SectionTitle title={strings[heading]} />
          <Card flush>
            {links.map(({ route, label, icon }, index) => (
              <Fragment key={route}>
                {index > 0 && <Divider />}
                <ListRow
                  icon={icon}
                  title={strings[label]}
                  onPress={() => navigation.navigate(route)}
                />
              </Fragment>
            ))}
          </Card>
        </Fragment>
      ))}
      <SectionTitle title={strings.language} />
      <LanguagePicker />
      {catalogue && <SellerLinks catalogue={catalogue} />}
      <SupportContact contact={catalogue?.supportContact} />
      <SignOut />
      <Button
        compact
        variant="dangerText"
        label={strings.deleteAccount}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
