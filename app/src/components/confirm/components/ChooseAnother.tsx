import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { Category } from '@topup/contract';
import { useStrings } from '../../../hooks/useStrings';
import { categoryRoute } from '../../../navigation/categoryRoute';
import type { ScreenProps } from '../../../navigation/routes';
import { orderStrings } from '../../../strings/orders';
import { Button } from '../../common';

interface ChooseAnotherProps {
  category: Category;
}

/** Leads to the category's list, also when Confirm was not opened from there. */
export function ChooseAnother({ category }: ChooseAnotherProps) {
  const navigation = useNavigation<ScreenProps<'Confirm'>['navigation']>();
  const route = useRoute<ScreenProps<'Confirm'>['route']>();
  const strings = useStrings(orderStrings);

  function openList() {
    const { destinations, zoneId = '' } = route.params;
    const [destination = ''] = destinations;
    const [name, params] = categoryRoute(category, { destination, zoneId });
    if (navigation.getState().routes.at(-2)?.name === 'Products') {
      navigation.goBack();
    } else {
      navigation.dispatch(StackActions.replace(name, params));
    }
  }

  return <Button label={strings.chooseAnother} onPress={openList} />;
}
