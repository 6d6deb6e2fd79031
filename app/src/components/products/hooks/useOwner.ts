import { MINUTE_MS } from '@topup/contract';
import type { Category, Lookup } from '@topup/contract';
import { useIsBehind, useResource } from '../../../hooks/useResource';
import { lookUpOwner } from '../../../services/api/catalogue';

export type Owner =
  | { state: 'notAsked' | 'checking' | 'slow' | 'unknown' | 'unavailable' }
  | ({ state: 'found' } & Lookup);

/** Whose meter or wallet a destination is, where that can be told. */
export function useOwner(
  category: Category,
  chosenOperator: string | null,
  destination: string | null | undefined
): Owner {
  const { code: categoryCode, hasNameLookup, lookupOperators } = category;
  const operator = chosenOperator ?? undefined;
  const canTell = lookupOperators?.includes(operator ?? '') ?? hasNameLookup;
  const isAsked = canTell && destination;
  const key = `owner:${categoryCode}:${operator ?? ''}:${destination}`;
  const isSlow = useIsBehind({ key });
  const { data, error } = useResource(
    isAsked
      ? {
          key,
          load: () => lookUpOwner({ categoryCode, operator, destination }),
          freshForMs: 10 * MINUTE_MS,
        }
      : null
  );
  if (!isAsked) return { state: 'notAsked' };
  if (data) return { state: 'found', ...data };
  if (!error) return { state: isSlow ? 'slow' : 'checking' };
  return {
    state: error.code === 'customer_unknown' ? 'unknown' : 'unavailable',
  };
}
