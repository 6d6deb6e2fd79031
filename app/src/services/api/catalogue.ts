import type {
  Catalogue,
  Lookup,
  LookupRequest,
  ProductList,
  RecentDestination,
} from '@topup/contract';
import { askSupplier } from './askSupplier';
import { callApi, revalidate } from './client';
import type { Tagged } from './client';

export const fetchCatalogue = (known?: Tagged<Catalogue>) =>
  revalidate({ path: '/catalogue' }, known);

export const fetchProducts = (category: string, known?: Tagged<ProductList>) =>
  revalidate({ path: '/catalogue', query: { category } }, known);

export const fetchRecentDestinations = (category: string, product?: string) =>
  callApi<{ items: RecentDestination[] }>({
    path: '/recent-destinations',
    query: { category, product },
  });

export const lookUpOwner = (body: LookupRequest) =>
  askSupplier<Lookup>('/lookups', body);
