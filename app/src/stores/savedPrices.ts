import type { SavedPrice } from '@topup/contract';
import { fetchSavedPrices } from '../services/api/shop';
import type { Resource } from './resources';

export const savedPricesResource: Resource<SavedPrice[]> = {
  key: 'savedPrices',
  load: async () => (await fetchSavedPrices()).items,
  persist: true,
};
