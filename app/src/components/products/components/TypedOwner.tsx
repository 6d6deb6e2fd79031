import { destinationRule, parseDestination } from '@topup/contract';
import type { Category } from '@topup/contract';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import type { DestinationValues } from '../../../navigation/routes';
import { useOwner } from '../hooks/useOwner';
import { OwnerNotice } from './OwnerNotice';

interface TypedOwnerProps {
  category: Category;
  operator: string | null;
  control: Control<DestinationValues>;
}

/** Eleven digits are a meter number too, so a twelfth is waited for. */
const TYPING_PAUSE_MS = 700;

export function TypedOwner({ category, operator, control }: TypedOwnerProps) {
  const typed = useWatch({ control, name: 'destination' });
  const destination = parseDestination(typed, destinationRule(category));
  const [rested, setRested] = useState(destination);

  useEffect(() => {
    const timer = setTimeout(() => setRested(destination), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [destination]);

  const owner = useOwner(
    category,
    operator,
    rested === destination ? rested : null
  );
  return <OwnerNotice owner={owner} />;
}
