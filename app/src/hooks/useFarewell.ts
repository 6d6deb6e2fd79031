import { setFarewell, useStoredFarewell } from '../stores/farewell';

export function useFarewell() {
  const farewell = useStoredFarewell((state) => state.farewell);
  return { farewell, dismiss: () => setFarewell(null) };
}
