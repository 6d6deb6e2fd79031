import { useQuote } from '../../../hooks/useShop';
import { useStrings } from '../../../hooks/useStrings';
import { pricingStrings } from '../../../strings/pricing';
import type { PricedProduct } from '../hooks/usePricedProducts';
import { useSaveProductPrice } from '../hooks/useShopPrices';
import { PriceDialog } from './PriceDialog';
import { RemoveButton } from './RemoveButton';

interface ProductPriceDialogProps {
  product: PricedProduct;
  onClose: () => void;
}

export function ProductPriceDialog({
  product,
  onClose,
}: ProductPriceDialogProps) {
  const { productCode: code, categoryCode, basePrice, isFee } = product;
  const strings = useStrings(pricingStrings);
  const { sellPrice, savedPrice } = useQuote({ code, categoryCode }, basePrice);
  const saving = useSaveProductPrice(code);
  return (
    <PriceDialog
      title={product.productName}
      label={isFee ? strings.fee : strings.sellingPrice}
      initial={isFee ? (savedPrice ?? 0) : sellPrice}
      cost={isFee ? undefined : basePrice}
      saving={saving}
      onSave={saving.run}
      onClose={onClose}
    >
      {() =>
        savedPrice !== null && (
          <RemoveButton
            label={strings.removePrice}
            saving={saving}
            onRemoved={onClose}
          />
        )
      }
    </PriceDialog>
  );
}
