export { HideCosts } from './components/HideCosts';
export { ProductPriceDialog } from './components/ProductPriceDialog';
export { ProductPriceRow } from './components/ProductPriceRow';
export { Rules } from './components/Rules';
export { SellingPriceControl } from './components/SellingPriceControl';
export { SellingPriceDialog } from './components/SellingPriceDialog';
export { usePricedProducts } from './hooks/usePricedProducts';
export type { PricedProduct } from './hooks/usePricedProducts';
