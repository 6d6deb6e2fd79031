import { useNavigation } from '@react-navigation/native';
import type { Product, SerialProblem, SortedSerials } from '@topup/contract';
import { useState } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useStartPurchase } from '../../../hooks/useStartPurchase';
import type { Retry } from '../../../navigation/routes';
import { checkSerials } from '../../../services/api/vouchers';

type Voucher = Pick<Product, 'code' | 'categoryCode' | 'basePrice'>;

/** Asks which serials are already used, and opens Confirm only when none is left to explain. */
export function useSerialOrder(
  { code, categoryCode, basePrice }: Voucher,
  retry?: Retry
) {
  const navigation = useNavigation();
  const startPurchase = useStartPurchase();
  const [findings, setFindings] = useState<SortedSerials | null>(null);
  const [hasContinued, setHasContinued] = useState(false);

  function order(destinations: string[]) {
    setHasContinued(true);
    setFindings(null);
    startPurchase(
      { categoryCode, productCode: code, destinations, retry },
      basePrice * destinations.length
    );
  }

  const check = useAction(async ({ valid, problems }: SortedSerials) => {
    const used: SerialProblem[] =
      valid.length > 0
        ? (await checkSerials({ productCode: code, destinations: valid }))
            .problems
        : [];
    // On a slow link the user may have gone elsewhere by now.
    if (!navigation.isFocused()) return;
    if (problems.length + used.length === 0) return order(valid);
    const refused = new Set(used.map(({ destination }) => destination));
    setFindings({
      valid: valid.filter((serial) => !refused.has(serial)),
      problems: [...problems, ...used],
    });
  });

  return {
    check,
    findings,
    hasContinued,
    order,
    dismiss: () => setFindings(null),
  };
}

export type SerialOrder = ReturnType<typeof useSerialOrder>;
