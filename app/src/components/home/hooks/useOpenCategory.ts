import { useNavigation } from '@react-navigation/native';
import type { Category } from '@topup/contract';

/** What a category holds, not its code, decides which screen sells it. */
export function useOpenCategory() {
  const navigation = useNavigation();
  return ({ code: categoryCode, needsInquiry, destinationKind }: Category) => {
    if (needsInquiry) {
      navigation.navigate('BillInquiry', { categoryCode });
    } else if (destinationKind === 'serial') {
      navigation.navigate('VoucherActivation', { categoryCode });
    } else {
      navigation.navigate('Products', { categoryCode });
    }
  };
}
