import type { Rupiah, Transaction } from '@topup/contract';
import { useState } from 'react';
import { useFormat } from '../../../hooks/useFormat';
import { useAreCostsHidden } from '../../../hooks/useShop';
import { useStrings } from '../../../hooks/useStrings';
import { pricingStrings } from '../../../strings/pricing';
import { Checkbox, Text } from '../../common';
import { useSaveSellingPrice } from '../hooks/useSaveSellingPrice';
import { useSaveProductPrice } from '../hooks/useShopPrices';
import { isPricedByFee, priceToKeep } from '../utils/keptPrice';
import { PriceDialog } from './PriceDialog';

interface SellingPriceDialogProps {
  /** A successful one. */
  transaction: Transaction;
  /** Prices every serial of the transaction's batch. */
  wholeBatch?: boolean;
  onClose: () => void;
}

export function SellingPriceDialog({
  transaction: sale,
  wholeBatch,
  onClose,
}: SellingPriceDialogProps) {
  const strings = useStrings(pricingStrings);
  const { rupiah } = useFormat();
  const areCostsHidden = useAreCostsHidden();
  const forSale = useSaveSellingPrice(sale, wholeBatch);
  const forLater = useSaveProductPrice(sale.productCode);
  const [isKept, setIsKept] = useState(false);

  async function save(sellPrice: Rupiah) {
    forLater.clearError();
    if (!(await forSale.run(sellPrice))) return false;
    const kept = isKept ? priceToKeep(sale, sellPrice) : null;
    return kept === null || forLater.run(kept);
  }

  return (
    <PriceDialog
      title={strings.editSellingPrice}
      label={wholeBatch ? strings.priceOfEach : strings.sellingPrice}
      initial={sale.sellPrice}
      cost={sale.price}
      hidesCost={areCostsHidden}
      saving={{
        isRunning: forSale.isRunning || forLater.isRunning,
        error: forSale.error ?? forLater.error,
      }}
      errorTitle={forLater.error && strings.keptOnlyForSale}
      onSave={save}
      onClose={onClose}
    >
      {(sellPrice) => {
        const keepable = priceToKeep(sale, sellPrice ?? sale.price);
        const namesFee = isPricedByFee(sale) && !areCostsHidden;
        return (
          <>
            {keepable !== null && (
              <Checkbox
                label={
                  namesFee
                    ? strings.keepFee(rupiah(keepable))
                    : strings.keepPrice
                }
                checked={isKept}
                onChange={setIsKept}
              />
            )}
            <Text size="caption" color="muted">
              {strings.balanceUntouched}
            </Text>
          </>
        );
      }}
    </PriceDialog>
  );
}
