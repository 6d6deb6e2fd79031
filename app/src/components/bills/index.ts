export { BillCheck } from './components/BillCheck';
export { BillRows } from './components/BillRows';
export { BillerPicker } from './components/BillerPicker';
export { InquiryFailure } from './components/InquiryFailure';
export { StillAskingBiller } from './components/StillAskingBiller';
export { useInquiry, useMakeInquiry } from './hooks/useInquiry';
export { readablePeriods } from './utils/periods';
