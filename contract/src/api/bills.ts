import type { Instant, Rupiah } from './common';

/** POST /inquiries. Refuses with customer_unknown, no_bill, bill_already_paid or bill_payment_pending. */
export interface InquiryRequest {
  billerCode: string;
  customerId: string;
}

export interface Bill {
  customerName: string;
  /** The biller's own wording, such as "202612" or "MEI 2026,JUN 2026". */
  period: string;
  months: number;
  /** Includes the penalty. */
  amount: Rupiah;
  penalty: Rupiah;
  adminFee: Rupiah;
  /** amount + adminFee */
  total: Rupiah;
  tariff: string | null;
  power: string | null;
  meterReading: string | null;
  members: number | null;
}

/** Also GET /inquiries/{id}. */
export interface BillInquiry extends Bill {
  id: string;
  userId: string;
  billerCode: string;
  customerId: string;
  expiresAt: Instant;
}
