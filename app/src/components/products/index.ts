export { CategoryPage } from './components/CategoryPage';
export { NoProducts } from './components/NoProducts';
export { OperatorWarning } from './components/OperatorWarning';
export { OwnerNotice } from './components/OwnerNotice';
export { ProductList } from './components/ProductList';
export { ProductPicker, SEARCH_FROM_COUNT } from './components/ProductPicker';
export { ProductRow } from './components/ProductRow';
export type { ProductRowProps } from './components/ProductRow';
export { RecentDestinations } from './components/RecentDestinations';
export { useCategoryProducts } from './hooks/useCategoryProducts';
export { useOwner } from './hooks/useOwner';
export type { Owner } from './hooks/useOwner';
export { useRecentDestinations } from './hooks/useRecentDestinations';
export { useUnavailability } from './hooks/useUnavailability';
export { INPUT_MODES } from './utils/destinationInput';
export {
  groupProducts,
  operatorsOf,
  productsFor,
  searchProducts,
  toListEntries,
} from './utils/productSections';
