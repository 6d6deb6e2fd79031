export { Paper } from './components/Paper';
export { SaleReceipt } from './components/SaleReceipt';
export { ShareButtons } from './components/ShareButtons';
export { useSaveShop } from './hooks/useSaveShop';
export { useShareText } from './hooks/useShareText';
