import {
  categoryText,
  destinationRule,
  detectOperators,
} from '@topup/contract';
import { useBalance } from '../../../hooks/useBalance';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { orderStrings } from '../../../strings/orders';
import { Notice, Screen } from '../../common';
import { OperatorWarning, OwnerNotice, useOwner } from '../../products';
import { useFreshUser } from '../../profile';
import { usePlaceOrder } from '../hooks/usePlaceOrder';
import { usePurchaseQuote } from '../hooks/usePurchaseQuote';
import { mayRepeat, soleDestination, totalOf } from '../utils/purchase';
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
  const owner = useOwner(category, product.operator, soleDestination(purchase));
  const ordering = usePlaceOrder(purchase);
  const quote = usePurchaseQuote(purchase);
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
    <Screen
      title={strings.confirm}
      tells={(order) => order.id === ordering.key || mayRepeat(purchase, order)}
      footer={
        <PaymentStep
          purchase={purchase}
          ordering={ordering}
          owner={owner}
          shortfall={-(balanceAfter ?? 0)}
        />
      }
    >
      {/* Warnings lead, so that a small phone cannot hide one behind the PIN pad. */}
      <OperatorWarning
        detected={detectedOperators(purchase)}
        chosen={product.operator}
      />
      {owner.state !== 'found' && owner.state !== 'unknown' && (
        <OwnerNotice owner={owner} />
      )}
      <BelowCostWarning quote={quote} />
      <PurchaseSummary
        purchase={purchase}
        owner={owner}
        quote={quote}
        balanceAfter={balanceAfter}
      />
      {notice !== '' && <Notice message={notice} />}
      <BuyAgainDialog ordering={ordering} />
    </Screen>
  );
}
