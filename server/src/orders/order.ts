import type { Rupiah } from '@topup/contract';
import type { PinVerdict } from '../accounts/pinHasher';
import type { Queues } from '../fulfilment/admission';

/** One press of Buy: a single destination, or a batch of serials. */
export interface Order {
  userId: string;
  tokenHash: string;
  key: string;
  productCode: string;
  /** As typed. */
  destinations: string[];
  isBatch: boolean;
  zoneId?: string;
  amount?: Rupiah;
  inquiryId?: string;
  expectedPrice?: Rupiah;
  repeatOf?: string;
  /** The batch that its serials join. */
  retryOf?: string;
  verdict: PinVerdict | undefined;
  queues: Queues;
  /** On performance.now(). Past it the app is about to stop waiting. */
  deadlineMs: number;
}
