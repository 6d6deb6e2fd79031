import { MINUTE_MS } from '@topup/contract';
import type { Category, Lookup } from '@topup/contract';
import { useIsBehind, useResource } from '../../../hooks/useResource';
import { lookUpOwner } from '../../../services/api/catalogue';

export type Owner =
  | { state: 'notAsked' | 'checking' | 'slow' | 'unknown' | 'unavailable' }
  | ({ state: 'found' } & Lookup);

/** Whose meter a destination is, in the categories that can tell. */
export function useOwner(
  category: Category,
  destination: string | null | undefined
): Owner {
  const isAsked = category.hasNameLookup && destination;
  const key = `owner:${category.code}:${destination}`;
  const isSlow = useIsBehind({ key });
  const { data, error } = useResource(
    isAsked
      ? {
          key,
          load: () => lookUpOwner({ categoryCode: category.code, destination }),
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
