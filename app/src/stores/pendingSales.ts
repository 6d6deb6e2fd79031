import { PAGE_SIZE_MAX } from '@topup/contract';
import { fetchBatch, fetchTransactions } from '../services/api/transactions';
import { setResource } from './resources';
import type { Resource } from './resources';
import { rememberTransactions, useTransactions } from './transactions';

/** One request for the single orders, and one for each batch however large. */
async function refreshPendingSales(): Promise<void> {
  const { open } = useTransactions.getState();
  const batchIds = new Set(open.flatMap(({ batchId }) => batchId ?? []));
  const singleIds = open.flatMap(({ id, batchId }) => (batchId ? [] : id));

  const requests = [...batchIds].map(
    async (id) => (await fetchBatch(id)).transactions
  );
  while (singleIds.length > 0) {
    const ids = singleIds.splice(0, PAGE_SIZE_MAX).join(',');
    requests.push(
      fetchTransactions({ ids, limit: PAGE_SIZE_MAX }).then(
        ({ items }) => items
      )
    );
  }
  await Promise.all(requests.map((items) => items.then(rememberTransactions)));
}

/** The sales go to their own store. This holds only how asking for them went. */
export const pendingSalesResource: Resource<void> = {
  key: 'pendingSales',
  load: refreshPendingSales,
};

// The next sale does not inherit the trouble of an earlier poll.
useTransactions.subscribe((now, before) => {
  if (now.open.length > 0 && before.open.length === 0) {
    setResource(pendingSalesResource, undefined);
  }
});

/** For those that this phone never listed, having been placed on another or before sign-in. */
export async function findPendingSales(cursor?: string): Promise<void> {
  const { items, nextCursor } = await fetchTransactions({
    status: 'pending',
    limit: PAGE_SIZE_MAX,
    cursor,
  });
  rememberTransactions(items);
  if (nextCursor) await findPendingSales(nextCursor);
}
