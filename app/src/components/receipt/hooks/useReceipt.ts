import type { Transaction } from '@topup/contract';
import { useCategoryOfSale } from '../../../hooks/useCatalogue';
import { useLanguage } from '../../../hooks/useLanguage';
import { useStrings } from '../../../hooks/useStrings';
import { useUser } from '../../../hooks/useUser';
import { receiptStrings } from '../../../strings/receipt';
import { categoryText } from '../../../utils/categories';
import { packageSummary } from '../../packages';
import { buildReceipt } from '../utils/receiptModel';
import type { Receipt } from '../utils/receiptModel';

export function useReceipt(sale: Transaction): Receipt {
  const words = useStrings(receiptStrings);
  const language = useLanguage();
  const category = useCategoryOfSale(sale.categoryCode);
  const text = category && categoryText(category, language);
  return buildReceipt(sale, {
    shop: useUser() ?? { shopName: '', receiptFooter: '' },
    destinationLabel: text?.destinationLabel,
    notice: text?.notice,
    packageSummary: sale.callPackage
      ? packageSummary(sale.callPackage, language)
      : undefined,
    language,
    words,
  });
}
