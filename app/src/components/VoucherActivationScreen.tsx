import type { ScreenProps } from '../navigation/routes';
import { CategoryPage } from './products';
import { ActivationPicker } from './vouchers';

export function VoucherActivationScreen({
  route,
}: ScreenProps<'VoucherActivation'>) {
  return (
    <CategoryPage {...route.params}>
      {(loaded) => <ActivationPicker {...loaded} />}
    </CategoryPage>
  );
}
