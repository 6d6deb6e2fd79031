import { categoryText, destinationRule, parseMobile } from '@topup/contract';
import type { Category, Transaction } from '@topup/contract';
import { useLanguage } from '../../../hooks/useLanguage';
import { useResource } from '../../../hooks/useResource';
import { productsResource } from '../../../stores/catalogue';
import { receiptStrings } from '../../../strings/receipt';

/**
 * The category's label, unless the product takes a phone number in its place, as
 * a starter SIM does. A serial can look like one, so only the product can tell.
 * Undefined while that is not known.
 */
export function useDestinationLabel(
  sale: Transaction,
  category: Category | undefined
): string | undefined {
  const language = useLanguage();
  const isInDoubt =
    category !== undefined &&
    category.destinationKind !== 'phone' &&
    sale.bill === null &&
    parseMobile(sale.destination) === sale.destination;
  const product = useResource(
    isInDoubt ? productsResource(category.code) : null
  ).data?.data.products.find(({ code }) => code === sale.productCode);

  if (!category || (isInDoubt && !product)) return undefined;
  return isInDoubt && destinationRule(category, product).kind === 'phone'
    ? receiptStrings[language].lines.phone
    : categoryText(category, language).destinationLabel;
}
