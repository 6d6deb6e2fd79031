import type {
  AccountChanges,
  DateRange,
  ProductList,
  Rupiah,
  SalesReport,
  SavedPrice,
  SellingRule,
  Transaction,
  TransactionList,
  User,
} from '@topup/contract';
import { callApi } from './client';

const savedPricePath = (productCode: string) =>
  `/selling-prices/${encodeURIComponent(productCode)}`;

const rulePath = (scope: string) =>
  `/selling-rules/${encodeURIComponent(scope)}`;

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
  callApi<SavedPrice>({
    method: 'PUT',
    path: savedPricePath(productCode),
    body: { sellPrice },
  });

export const removeSavedPrice = (productCode: string) =>
  callApi({ method: 'DELETE', path: savedPricePath(productCode) });

export const fetchRules = () =>
  callApi<{ items: SellingRule[] }>({ path: '/selling-rules' });

export const saveRule = ({ scope, ...body }: SellingRule) =>
  callApi<SellingRule>({ method: 'PUT', path: rulePath(scope), body });

export const removeRule = (scope: string) =>
  callApi({ method: 'DELETE', path: rulePath(scope) });

export const findProducts = (q: string) =>
  callApi<ProductList>({ path: '/products', query: { q } });

export const fetchSalesReport = (query: DateRange) =>
  callApi<SalesReport>({ path: '/reports/sales', query });

export const saveShopDetails = (body: AccountChanges) =>
  callApi<User>({ method: 'PATCH', path: '/me', body });
