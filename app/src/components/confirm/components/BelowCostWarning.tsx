import type { Product } from '@topup/contract';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { orderStrings } from '../../../strings/orders';
import { Notice } from '../../common';
import { useSavedPrices } from '../../pricing';

interface BelowCostWarningProps {
  product: Product;
}

export function BelowCostWarning({ product }: BelowCostWarningProps) {
  const strings = useStrings(orderStrings);
  const { rupiah } = useFormat();
  const saved = useSavedPrices().data?.find(
    ({ productCode }) => productCode === product.code
  );
  if (!saved || saved.isFee || saved.sellPrice >= product.basePrice)
    return null;
  return (
    <Notice
      tone="pending"
      icon="tag"
      message={strings.belowCost(rupiah(saved.sellPrice))}
    />
  );
}
