import type {
  BatchRequest,
  OrderRequest,
  Transaction,
  TransactionList,
} from '@topup/contract';
import { callApi } from './client';

async function postForList(
  path: string,
  idempotencyKey: string,
  body?: object
) {
  const list = await callApi<TransactionList>({
    method: 'POST',
    path,
    body,
    idempotencyKey,
  });
  return list.transactions;
}

export async function sendOrder(
  body: OrderRequest | BatchRequest,
  idempotencyKey: string
): Promise<Transaction[]> {
  if ('destinations' in body) {
    return postForList('/orders/batch', idempotencyKey, body);
  }
  return [
    await callApi<Transaction>({
      method: 'POST',
      path: '/orders',
      body,
      idempotencyKey,
    }),
  ];
}

/** What the key ordered. If nothing, the key can never order anything now. */
export const resolveOrder = (idempotencyKey: string) =>
  postForList('/orders/resolve', idempotencyKey);
