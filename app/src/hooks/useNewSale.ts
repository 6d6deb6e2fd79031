import { useNavigation } from '@react-navigation/native';
import { categoryRoute } from '../navigation/categoryRoute';
import { overHome } from '../navigation/overHome';
import { useCategory } from './useCatalogue';
import { useIsOffline } from './useIsOffline';

/** Opens an empty form of this category, with only Home behind it. Nothing while it can't be sold. */
export function useNewSale(categoryCode: string | undefined) {
  const navigation = useNavigation();
  const category = useCategory(categoryCode);
  const isOffline = useIsOffline();
  if (!category || isOffline) return undefined;
  const [name, params] = categoryRoute(category);
  return () => navigation.reset(overHome(navigation, { name, params }));
}
