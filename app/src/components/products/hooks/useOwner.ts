import { MINUTE_MS } from '@topup/contract';
import type { Category, Lookup } from '@topup/contract';
import { useResource } from '../../../hooks/useResource';
import { lookUpOwner } from '../../../services/api/catalogue';

export type Owner =
  | { state: 'notAsked' | 'checking' | 'unknown' | 'unavailable' }
  | ({ state: 'found' } & Lookup);

/** Whose meter a destination is, in the categories that can tell. */
export function useOwner(
  category: Category,
  destination: string | null | undefined
): Owner {
  const isAsked = category.hasNameLookup && destination;
  const { data, error } = useResource(
    isAsked
      ? {
          key: `owner:${category.code}:${destination}`,
          load: () => lookUpOwner({ categoryCode: category.code, destination }),
          freshForMs: 10 * MINUTE_MS,
        }
      : null
  );
  if (!isAsked) return { state: 'notAsked' };
  if (data) return { state: 'found', ...data };
  if (!error) return { state: 'checking' };
  return {
    state: error.code === 'customer_unknown' ? 'unknown' : 'unavailable',
  };
}
