import { MINUTE_MS } from '@topup/contract';
import type {
  CustomerName,
  SavedPrice,
  SellingRule,
  UnpaidSale,
} from '@topup/contract';
import { fetchCustomerNames, fetchUnpaid } from '../services/api/counter';
import { fetchRules, fetchSavedPrices } from '../services/api/shop';
import { holdOpen } from './openResources';
import { loadResource } from './resources';
import type { Resource } from './resources';

/** Only another phone, or a change of cost, can outdate what this one has saved. */
const FRESH_FOR_MS = 5 * MINUTE_MS;

const SELDOM_CHANGED = {
  persist: true,
  freshForMs: FRESH_FOR_MS,
  recheckAfterMs: () => FRESH_FOR_MS,
};

export const savedPricesResource: Resource<SavedPrice[]> = {
  ...SELDOM_CHANGED,
  key: 'savedPrices',
  load: async () => (await fetchSavedPrices()).items,
};

export const rulesResource: Resource<SellingRule[]> = {
  ...SELDOM_CHANGED,
  key: 'sellingRules',
  load: async () => (await fetchRules()).items,
};

export const namesResource: Resource<CustomerName[]> = {
  ...SELDOM_CHANGED,
  key: 'customerNames',
  load: async () => (await fetchCustomerNames()).items,
};

export const unpaidResource: Resource<UnpaidSale[]> = {
  key: 'unpaid',
  load: async () => (await fetchUnpaid()).items,
  persist: true,
  followsMoney: true,
};

/** For the whole session, so that no list waits for its prices or names. */
export function holdShopOpen(): () => void {
  const all = [
    savedPricesResource,
    rulesResource,
    namesResource,
  ] as Resource<unknown>[];
  all.forEach((resource) => void loadResource(resource));
  const releases = all.map(holdOpen);
  return () => releases.forEach((release) => release());
}
