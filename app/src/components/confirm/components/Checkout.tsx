import { destinationRule, detectOperators } from '@topup/contract';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { useBalance } from '../../../stores/account';
import { orderStrings } from '../../../strings/orders';
import { spacing } from '../../../theme';
import { categoryText } from '../../../utils/categories';
import { Notice, Screen } from '../../common';
import { OperatorWarning, OwnerNotice, useOwner } from '../../products';
import { useFreshUser } from '../hooks/useFreshUser';
import { usePlaceOrder } from '../hooks/usePlaceOrder';
import { soleDestination, totalOf } from '../utils/purchase';
import type { Purchase } from '../utils/purchase';
import { BelowCostWarning } from './BelowCostWarning';
import { BuyAgainDialog } from './BuyAgainDialog';
import { PaymentStep } from './PaymentStep';
import { PurchaseSummary } from './PurchaseSummary';

interface CheckoutProps {
  purchase: Purchase;
}

function detectedOperators(purchase: Purchase): string[] {
  const { category, product } = purchase;
  const destination = soleDestination(purchase);
  const isMobileProduct =
    category.detectsOperator ||
    (category.destinationKind === 'serial' &&
      destinationRule(category, product).kind === 'phone');
  return destination && isMobileProduct ? detectOperators(destination) : [];
}

export function Checkout({ purchase }: CheckoutProps) {
  const { category, product } = purchase;
  const strings = useStrings(orderStrings);
  const { notice } = categoryText(category, useFormat().language);
  const owner = useOwner(category, soleDestination(purchase));
  const ordering = usePlaceOrder(purchase);
  const balance = useBalance();
  useFreshUser();

  // While the outcome is unknown, the balance may already hold this order's debit.
  const isInDoubt =
    ordering.state === 'checking' || ordering.state === 'placed';
  const balanceAfter =
    balance === undefined || isInDoubt
      ? undefined
      : balance - totalOf(purchase);

  return (
    <Screen title={strings.confirm}>
      <PurchaseSummary
        purchase={purchase}
        owner={owner}
        balanceAfter={balanceAfter}
      />
      <OperatorWarning
        detected={detectedOperators(purchase)}
        chosen={product.operator}
      />
      {(owner.state === 'checking' || owner.state === 'unavailable') && (
        <OwnerNotice owner={owner} />
      )}
      <BelowCostWarning product={product} />
      {notice !== '' && <Notice message={notice} />}
      {/* Not a fixed footer: on a small phone that would hide a warning behind the pad. */}
      <View style={styles.payment}>
        <PaymentStep
          purchase={purchase}
          ordering={ordering}
          owner={owner}
          shortfall={-(balanceAfter ?? 0)}
        />
      </View>
      <BuyAgainDialog ordering={ordering} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  payment: { marginTop: 'auto', gap: spacing.md },
});
