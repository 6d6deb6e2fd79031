import type { Health } from '@topup/contract';
import { callApi } from './client';

export const fetchHealth = () => callApi<Health>({ path: '/health' });
