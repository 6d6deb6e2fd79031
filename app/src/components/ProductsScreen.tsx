import type { ScreenProps } from '../navigation/routes';
import { CategoryPage, ProductPicker } from './products';

export function ProductsScreen({ route }: ScreenProps<'Products'>) {
  return <CategoryPage {...route.params} Picker={ProductPicker} />;
}
