import type { Rupiah, Transaction } from '@topup/contract';
import { useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import {
  savePrice,
  setBatchPrice,
  setSalePrice,
} from '../../../services/api/shop';
import { loadResource } from '../../../stores/resources';
import { savedPricesResource } from '../../../stores/savedPrices';
import { rememberTransactions } from '../../../stores/transactions';

interface PricedSale {
  transaction: Transaction;
  wholeBatch?: boolean;
}

export function useSaveSellingPrice({ transaction, wholeBatch }: PricedSale) {
  const { id, batchId, productCode } = transaction;
  /** Lets a failure say which of the two saves went through. */
  const [isSaleSaved, setIsSaleSaved] = useState(false);

  const save = useAction(async (sellPrice: Rupiah, kept: Rupiah | null) => {
    setIsSaleSaved(false);
    rememberTransactions(
      wholeBatch && batchId
        ? (await setBatchPrice(batchId, sellPrice)).transactions
        : [await setSalePrice(id, sellPrice)]
    );
    setIsSaleSaved(true);
    if (kept === null) return;
    await savePrice(productCode, kept);
    void loadResource(savedPricesResource);
  });

  return { ...save, isSaleSaved };
}
