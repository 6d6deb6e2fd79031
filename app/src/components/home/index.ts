export { BalanceCard } from './components/BalanceCard';
export { CategoryGrid } from './components/CategoryGrid';
export { NoTransactions } from './components/NoTransactions';
export { RecentSales } from './components/RecentSales';
export { SellerNotices } from './components/SellerNotices';
export { useOverview } from './hooks/useOverview';
