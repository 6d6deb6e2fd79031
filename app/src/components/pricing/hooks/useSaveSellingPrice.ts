import type { Rupiah, Transaction } from '@topup/contract';
import { useSave } from '../../../hooks/useSave';
import { setBatchPrice, setSalePrice } from '../../../services/api/shop';
import { batchSizeResource } from '../../../stores/batches';
import type { Resource } from '../../../stores/resources';
import {
  rememberTransactions,
  transactionResource,
} from '../../../stores/transactions';

export function useSaveSellingPrice(
  { id, batchId }: Transaction,
  wholeBatch?: boolean
) {
  const batch = wholeBatch ? batchId : null;
  const touched = batch ? batchSizeResource(batch) : transactionResource(id);
  return useSave(touched as Resource<unknown>, async (sellPrice: Rupiah) =>
    rememberTransactions(
      batch
        ? (await setBatchPrice(batch, sellPrice)).transactions
        : [await setSalePrice(id, sellPrice)]
    )
  );
}
