import {
  categoryText,
  destinationRule,
  detectOperators,
  normaliseDestination,
  operatorsServed,
  parseDestination,
  parseMobile,
  parseZone,
} from '@topup/contract';
import type { Category, Product, RecentDestination } from '@topup/contract';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useLanguage } from '../../../hooks/useLanguage';
import { useStartPurchase } from '../../../hooks/useStartPurchase';
import { useStrings } from '../../../hooks/useStrings';
import type {
  DestinationValues,
  PurchaseParams,
} from '../../../navigation/routes';
import { productStrings } from '../../../strings/products';
import { operatorsOf } from '../utils/productSections';
import { splitUserAndZone } from '../utils/destinationInput';
import { useRecentDestinations } from './useRecentDestinations';

/**
 * The destination and the operator that follows from it. It watches only what
 * is derived from the text, so most keystrokes re-render the field alone.
 */
export function useDestinationForm(
  category: Category,
  products: Product[],
  onInvalid: () => void,
  defaultValues: DestinationValues = { destination: '', zoneId: '' }
) {
  const strings = useStrings(productStrings);
  const { destinationHint } = categoryText(category, useLanguage());
  const startPurchase = useStartPurchase();
  // Starter SIMs share their category with vouchers, whose serials are no phone numbers.
  const recents = useRecentDestinations(category.code).filter(
    ({ destination }) => !category.detectsOperator || parseMobile(destination)
  );
  const { control, getValues, setValue, setError, clearErrors } = useForm({
    defaultValues,
  });

  const derived = useWatch({
    control,
    name: 'destination',
    compute: (typed) => {
      const destination = normaliseDestination(typed, category.destinationKind);
      return {
        detected: category.detectsOperator ? detectOperators(typed) : [],
        recent: recents.find((one) => one.destination === destination) ?? null,
      };
    },
  });
  const { detected, recent } = derived;

  const operators = useMemo(() => operatorsOf(products), [products]);
  // An override holds only until the number's prefix points elsewhere.
  const [override, setOverride] = useState<{
    operator: string | null;
    against?: string;
  }>();
  const overridden =
    override?.against === detected[0] ? override?.operator : null;
  const only =
    operators.length === 1 && !category.detectsOperator ? operators[0] : null;
  const served = operatorsServed(recent?.operator ?? null);
  const lastUsed = served.find((it) => detected.includes(it)) ?? served[0];
  const operator = overridden ?? lastUsed ?? detected[0] ?? only ?? null;

  const zonePattern = useMemo(
    () =>
      products.find((one) => one.operator === operator && one.zonePattern)
        ?.zonePattern,
    [products, operator]
  );

  // A zone that came with an ID is that player's, unlike one that was typed.
  const filledZone = useRef<string>(null);

  function fill({
    destination,
    zoneId,
  }: Pick<RecentDestination, 'destination' | 'zoneId'>) {
    setValue('destination', destination);
    setValue('zoneId', zoneId ?? '');
    filledZone.current = zoneId;
    clearErrors();
  }

  const [awaitingAmount, setAwaitingAmount] = useState<{
    product: Product;
    purchase: PurchaseParams;
  }>();

  const buy = useCallback(
    (product: Product) => {
      const refuse = (field: keyof DestinationValues, message: string) => {
        setError(field, { message }, { shouldFocus: true });
        onInvalid();
      };
      const typed = getValues();
      const values =
        (product.zonePattern && splitUserAndZone(typed.destination)) || typed;
      if (values.destination.trim() === '') {
        return refuse('destination', strings.destinationMissing);
      }
      const destination = parseDestination(
        values.destination,
        destinationRule(category, product)
      );
      if (destination === null) {
        return refuse(
          'destination',
          strings.destinationInvalid(destinationHint)
        );
      }
      const zoneId = product.zonePattern
        ? parseZone(values.zoneId, product.zonePattern)
        : undefined;
      if (zoneId === null) {
        // The zone's field shows only once its game is chosen.
        if (!category.detectsOperator)
          setOverride({ operator: product.operator });
        return refuse('zoneId', strings.zoneInvalid);
      }
      const purchase = {
        categoryCode: category.code,
        productCode: product.code,
        destinations: [destination],
        zoneId,
      };
      if (product.openAmount) setAwaitingAmount({ product, purchase });
      else startPurchase(purchase, product.basePrice);
    },
    [
      category,
      destinationHint,
      getValues,
      onInvalid,
      setError,
      startPurchase,
      strings,
    ]
  );

  return {
    control,
    // One phone number has several wallets, but a player's ID or a card has one provider.
    recents:
      overridden && category.destinationKind !== 'phone'
        ? recents.filter((one) => one.operator === overridden)
        : recents,
    // Looked up again, since that sale may have failed since the number was typed.
    lastBoughtCode: recents.find(
      ({ destination }) => destination === recent?.destination
    )?.productCode,
    operators,
    detected,
    operator,
    needsZone: Boolean(zonePattern),
    buy,
    awaitingAmount,
    stopAwaitingAmount: () => setAwaitingAmount(undefined),
    clearErrors,
    chooseOperator: (chosen: string) =>
      setOverride({ operator: chosen, against: detected[0] }),
    chooseRecent(chosen: RecentDestination) {
      fill(chosen);
      if (category.detectsOperator) setOverride(undefined);
    },
    onDestinationTyped(typed: string) {
      const pasted = zonePattern ? splitUserAndZone(typed) : null;
      if (pasted) return fill(pasted);
      if (getValues('zoneId') === filledZone.current) setValue('zoneId', '');
      filledZone.current = null;
      clearErrors('destination');
    },
    clear: () => fill({ destination: '', zoneId: null }),
  };
}

export type DestinationForm = ReturnType<typeof useDestinationForm>;
