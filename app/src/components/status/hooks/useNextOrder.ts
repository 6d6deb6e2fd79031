import { useNavigation } from '@react-navigation/native';
import type { Category, Transaction } from '@topup/contract';
import { useStartPurchase } from '../../../hooks/useStartPurchase';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../strings/common';
import { orderStrings } from '../../../strings/orders';
import { isFlagged } from '../../../utils/saleChanges';

/** The same product for the same number would only fail again. */
const LASTING_FAILURES: Transaction['failReason'][] = [
  'wrong_destination',
  'out_of_area',
  'out_of_stock',
  'repeat_refused',
];

/** The order that may follow a settled one, if any. */
export function useNextOrder(
  sale: Transaction,
  category: Category | undefined
) {
  const { categoryCode, productCode, destination, zoneId } = sale;
  const navigation = useNavigation();
  const strings = useStrings(orderStrings);
  const common = useStrings(commonStrings);
  const startPurchase = useStartPurchase();
  if (!category || isFlagged(sale)) return undefined;

  const isSuccess = sale.status === 'success';
  const isBoughtOnce =
    category.needsInquiry || category.destinationKind === 'serial';
  if (isSuccess && isBoughtOnce) return undefined;
  if (category.needsInquiry) {
    const bill = {
      categoryCode,
      billerCode: productCode,
      customerId: destination,
    };
    return {
      label: common.retry,
      onPress: () => navigation.navigate('BillInquiry', bill),
    };
  }
  if (!isBoughtOnce && LASTING_FAILURES.includes(sale.failReason)) {
    const filledIn = { destination, zoneId: zoneId ?? '' };
    return {
      label: strings.changeOrder,
      onPress: () =>
        navigation.navigate('Products', { categoryCode, filledIn }),
    };
  }
  const same = {
    categoryCode,
    productCode,
    destinations: [destination],
    zoneId: zoneId ?? undefined,
    amount: sale.amount ?? undefined,
  };
  return {
    label: isSuccess ? strings.buyAgain : common.retry,
    onPress: () => startPurchase(same, sale.price),
  };
}
