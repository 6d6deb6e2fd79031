import type {
  CustomerName,
  DateRange,
  DayClose,
  ExportQuery,
  Transaction,
  TransactionList,
  UnpaidChange,
  UnpaidSale,
} from '@topup/contract';
import { callApi } from './client';

export const fetchCustomerNames = () =>
  callApi<{ items: CustomerName[] }>({ path: '/customers' });

export const nameCustomer = (saleId: string, name: string) =>
  callApi<CustomerName>({
    method: 'PUT',
    path: `/transactions/${saleId}/customer`,
    body: { name },
  });

export const fetchUnpaid = () =>
  callApi<{ items: UnpaidSale[] }>({ path: '/unpaid' });

export const markUnpaid = (body: UnpaidChange) =>
  callApi<TransactionList>({ method: 'PATCH', path: '/unpaid', body });

export const fetchDayClose = (query: DateRange) =>
  callApi<DayClose>({ path: '/reports/close', query });

export const fetchSalesCsv = (query: ExportQuery) =>
  callApi<string>({ path: '/reports/sales.csv', query });

export const reportProblem = (saleId: string, text: string) =>
  callApi<Transaction>({
    method: 'POST',
    path: `/transactions/${saleId}/problems`,
    body: { text },
  });
