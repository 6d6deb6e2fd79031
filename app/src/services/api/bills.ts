import type { BillInquiry, InquiryRequest } from '@topup/contract';
import { askSupplier } from './askSupplier';
import type { KeepAsking } from './askSupplier';
import { callApi } from './client';

export const createInquiry = (body: InquiryRequest, keepAsking: KeepAsking) =>
  askSupplier<BillInquiry>('/inquiries', body, keepAsking);

export const fetchInquiry = (id: string) =>
  callApi<BillInquiry>({ path: `/inquiries/${id}` });
