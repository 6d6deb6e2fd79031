import type { BillInquiry, InquiryRequest } from '@topup/contract';
import { callApi } from './client';

export const createInquiry = (body: InquiryRequest) =>
  callApi<BillInquiry>({ method: 'POST', path: '/inquiries', body });

export const fetchInquiry = (id: string) =>
  callApi<BillInquiry>({ path: `/inquiries/${id}` });
