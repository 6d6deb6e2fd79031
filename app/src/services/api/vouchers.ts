import type { BatchCheckRequest, SerialProblem } from '@topup/contract';
import { callApi } from './client';

export const checkSerials = (body: BatchCheckRequest) =>
  callApi<{ problems: SerialProblem[] }>({
    method: 'POST',
    path: '/orders/batch/check',
    body,
  });
