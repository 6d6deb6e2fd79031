export { RemovePriceDialog } from './components/RemovePriceDialog';
export { SavedPriceRow } from './components/SavedPriceRow';
export { SellingPriceControl } from './components/SellingPriceControl';
export { SellingPriceDialog } from './components/SellingPriceDialog';
export { useSavedPrices } from './hooks/useSavedPrices';
