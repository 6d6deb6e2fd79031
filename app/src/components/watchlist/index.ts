export { WatchedOrderCard } from './components/WatchedOrderCard';
