import { useNavigation } from '@react-navigation/native';
import type { Product } from '@topup/contract';
import { useEffect, useRef, useState } from 'react';
import { useLatest } from '../../../hooks/useLatest';
import { placedOrderRoute } from '../../../navigation/placedOrderRoute';
import type { ApiError } from '../../../services/api/ApiError';
import { noteBalanceChanged, notePinLocked } from '../../../stores/account';
import {
  dismissAttempt,
  startAttempt,
  useAttempts,
} from '../../../stores/attempts';
import type { Attempt } from '../../../stores/attempts';
import { correctProduct } from '../../../stores/catalogue';
import { summaryOf, toOrder } from '../utils/purchase';
import type { Purchase } from '../utils/purchase';

/** A refusal is news about the account or the product, which Confirm then shows. */
function learnFrom({ code, details }: ApiError, product: Product): void {
  if (code === 'pin_locked') notePinLocked(details.minutesLeft ?? 1);
  if (code === 'balance_too_low') noteBalanceChanged();
  if (code === 'out_of_stock') correctProduct(product, { inStock: false });
  if (code === 'price_changed' && details.price !== undefined) {
    correctProduct(product, { basePrice: details.price });
  }
}

export function usePlaceOrder(purchase: Purchase) {
  const navigation = useNavigation();
  const product = useLatest(purchase.product);
  const [key, setKey] = useState<string>();
  const [ended, setEnded] = useState<Attempt>();
  const attempt = useAttempts(({ attempts }) =>
    attempts.find((one) => one.key === key)
  );
  // Refs, so that a second tap before the next render already sees them.
  const isUnderWay = useRef(false);
  const pinForRepeat = useRef<string>(undefined);

  useEffect(() => {
    if (!attempt || attempt.state === 'sending' || attempt.state === 'checking')
      return;
    setEnded(attempt);
    dismissAttempt(attempt.key);
    const error = attempt.state === 'refused' ? attempt.error : undefined;
    if (error?.code !== 'duplicate_order') pinForRepeat.current = undefined;
    if (error) learnFrom(error, product.current);
    if (attempt.state !== 'placed') {
      isUnderWay.current = false;
      return;
    }
    // Going back from the result leads Home, never to a PIN pad for the same order.
    const home = {
      name: 'Home',
      key: navigation.getState()?.routes[0]?.key,
    } as const;
    navigation.reset({ index: 1, routes: [home, placedOrderRoute(attempt)] });
  }, [attempt, navigation, product]);

  function place(pin: string, repeatOf?: string) {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    pinForRepeat.current = pin;
    setEnded(undefined);
    setKey(startAttempt(toOrder(purchase, pin, repeatOf), summaryOf(purchase)));
  }

  const refusal = ended?.state === 'refused' ? ended.error : undefined;
  return {
    state: (attempt ?? ended)?.state,
    refusal,
    place,
    repeat() {
      const pin = pinForRepeat.current;
      if (pin) place(pin, refusal?.details.transactionId);
    },
    forgetRefusal() {
      pinForRepeat.current = undefined;
      setEnded(undefined);
    },
  };
}

export type Ordering = ReturnType<typeof usePlaceOrder>;
