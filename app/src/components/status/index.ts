export { CorrectionNotice } from './components/CorrectionNotice';
export { FlaggedNotice } from './components/FlaggedNotice';
export { OrderAgain } from './components/OrderAgain';
export { SerialCard } from './components/SerialCard';
export { StatusActions } from './components/StatusActions';
export { StatusHero } from './components/StatusHero';
export { TransactionDetails } from './components/TransactionDetails';
