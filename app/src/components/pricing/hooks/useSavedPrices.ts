import { useAction } from '../../../hooks/useAction';
import { useResource } from '../../../hooks/useResource';
import { removeSavedPrice } from '../../../services/api/shop';
import { peekResource, setResource } from '../../../stores/resources';
import { savedPricesResource } from '../../../stores/savedPrices';

export const useSavedPrices = () => useResource(savedPricesResource);

export function useRemoveSavedPrice(onRemoved: () => void) {
  return useAction(async (productCode: string) => {
    await removeSavedPrice(productCode);
    const known = peekResource(savedPricesResource).data ?? [];
    setResource(
      savedPricesResource,
      known.filter((saved) => saved.productCode !== productCode)
    );
    onRemoved();
  });
}
