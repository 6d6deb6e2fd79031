import { categoryText } from '@topup/contract';
import type { Transaction } from '@topup/contract';
import { useCategoryOfSale } from '../../../hooks/useCatalogue';
import { useLanguage } from '../../../hooks/useLanguage';
import { usePreference } from '../../../hooks/usePreference';
import { useStrings } from '../../../hooks/useStrings';
import { useUser } from '../../../hooks/useUser';
import { receiptStrings } from '../../../strings/receipt';
import { packageSummary } from '../../packages';
import { buildReceipt } from '../utils/receiptModel';
import type { Receipt } from '../utils/receiptModel';
import { useDestinationLabel } from './useDestinationLabel';

export function useReceipt(sale: Transaction): Receipt {
  const words = useStrings(receiptStrings);
  const language = useLanguage();
  const category = useCategoryOfSale(sale.categoryCode);
  const [isSnLarge] = usePreference('isSnLarge');
  return buildReceipt(sale, {
    shop: useUser() ?? { shopName: '', receiptFooter: '' },
    destinationLabel: useDestinationLabel(sale, category),
    notice: category && categoryText(category, language).notice,
    packageSummary: sale.callPackage
      ? packageSummary(sale.callPackage, language)
      : undefined,
    isSnLarge,
    language,
    words,
  });
}
