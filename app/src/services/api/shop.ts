import type {
  AccountChanges,
  DateRange,
  Rupiah,
  SalesReport,
  SavedPrice,
  Transaction,
  TransactionList,
  User,
} from '@topup/contract';
import { callApi } from './client';

const savedPricePath = (productCode: string) =>
  `/selling-prices/${encodeURIComponent(productCode)}`;

export const setSalePrice = (id: string, sellPrice: Rupiah) =>
  callApi<Transaction>({
    method: 'PATCH',
    path: `/transactions/${id}`,
    body: { sellPrice },
  });

export const setBatchPrice = (batchId: string, sellPrice: Rupiah) =>
  callApi<TransactionList>({
    method: 'PATCH',
    path: `/batches/${batchId}`,
    body: { sellPrice },
  });

export const fetchSavedPrices = () =>
  callApi<{ items: SavedPrice[] }>({ path: '/selling-prices' });

export const savePrice = (productCode: string, sellPrice: Rupiah) =>
  callApi({
    method: 'PUT',
    path: savedPricePath(productCode),
    body: { sellPrice },
  });

export const removeSavedPrice = (productCode: string) =>
  callApi({ method: 'DELETE', path: savedPricePath(productCode) });

export const fetchSalesReport = (query: DateRange) =>
  callApi<SalesReport>({ path: '/reports/sales', query });

export const saveShopDetails = (body: AccountChanges) =>
  callApi<User>({ method: 'PATCH', path: '/me', body });
