export { Paper } from './components/Paper';
export { PrintButton } from './components/PrintButton';
export { PrintSlipButton } from './components/PrintSlipButton';
export { PrinterSettings } from './components/PrinterSettings';
export { SaleReceipt } from './components/SaleReceipt';
export { ShareButtons } from './components/ShareButtons';
export { useSaveShop } from './hooks/useSaveShop';
export { useShareText } from './hooks/useShareText';
export type { SlipContent } from './utils/layOutSlip';
