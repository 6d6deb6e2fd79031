import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { overHome } from '../../../navigation/overHome';
import { placedOrderRoute } from '../../../navigation/placedOrderRoute';
import type { ApiError } from '../../../services/api/ApiError';
import { noteBalanceChanged, notePinLocked } from '../../../stores/account';
import { dismissAttempt, startAttempt } from '../../../stores/attempts';
import type { Progress } from '../../../stores/attempts';
import { correctProduct } from '../../../stores/catalogue';
import { namesOf, toOrder } from '../utils/purchase';
import type { Purchase } from '../utils/purchase';

/** A refusal is news about the account or the product, which Confirm then shows. */
function learnFrom(
  { code, details }: ApiError,
  { product, amount = 0 }: Purchase
): void {
  if (code === 'pin_locked') notePinLocked(details.minutesLeft ?? 1);
  if (code === 'balance_too_low') noteBalanceChanged();
  if (code === 'out_of_stock') correctProduct(product, { inStock: false });
  if (code === 'price_changed' && details.price !== undefined) {
    correctProduct(product, { basePrice: details.price - amount });
  }
}

const hasFailed = (progress?: Progress) =>
  progress?.state === 'refused' || progress?.state === 'notCharged';

const refusalOf = (progress?: Progress) =>
  progress?.state === 'refused' ? progress.refusal : undefined;

export function usePlaceOrder(purchase: Purchase) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [key, setKey] = useState<string>();
  const [progress, setProgress] = useState<Progress>();
  // Refs, so that a second tap before the next render already sees them.
  const isUnderWay = useRef(false);
  const pinForRepeat = useRef<string>(undefined);

  // Under another screen the outcome is the watchlist's to tell, and nobody is pulled away.
  useEffect(() => {
    if (!isFocused || !key) return;
    if (hasFailed(progress)) dismissAttempt(key);
    if (progress?.state !== 'placed') return;
    // Going back from the result leads Home, never to a PIN pad for the same order.
    navigation.reset(overHome(navigation, placedOrderRoute(progress.sale)));
  }, [isFocused, key, navigation, progress]);

  function follow(next: Progress) {
    const error = refusalOf(next);
    if (error?.code !== 'duplicate_order') pinForRepeat.current = undefined;
    if (error) learnFrom(error, purchase);
    if (hasFailed(next)) isUnderWay.current = false;
    setProgress(next);
  }

  function place(pin: string, repeatOf?: string) {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    pinForRepeat.current = pin;
    setProgress({ state: 'sending' });
    const order = toOrder(purchase, pin, repeatOf);
    setKey(startAttempt(order, namesOf(purchase), follow));
  }

  const refusal = refusalOf(progress);
  return {
    key,
    state: progress?.state,
    refusal,
    place,
    repeat() {
      const pin = pinForRepeat.current;
      if (pin) place(pin, refusal?.details.transactionId);
    },
    forgetRefusal() {
      pinForRepeat.current = undefined;
      setProgress(undefined);
    },
  };
}

export type Ordering = ReturnType<typeof usePlaceOrder>;
