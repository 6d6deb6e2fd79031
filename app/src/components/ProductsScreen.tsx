import type { ScreenProps } from '../navigation/routes';
import { CategoryPage, ProductPicker } from './products';

export function ProductsScreen({ route }: ScreenProps<'Products'>) {
  const { categoryCode, filledIn } = route.params;
  return (
    <CategoryPage categoryCode={categoryCode}>
      {(loaded) => <ProductPicker {...loaded} filledIn={filledIn} />}
    </CategoryPage>
  );
}
