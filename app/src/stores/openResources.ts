import { SECOND_MS } from '@topup/contract';
import type { FailureCode } from '../services/api/ApiError';
import { useAccount } from './account';
import { onResume } from './connection';
import { ageMs, isStale, loadResource, peekResource } from './resources';
import type { Resource } from './resources';
import { useTransactions } from './transactions';

type AnyResource = Resource<unknown>;

const RETRY_AFTER_MS = 5 * SECOND_MS;
const PASSING_FAILURES: FailureCode[] = [
  'unreachable',
  'service_busy',
  'outcome_unknown',
];

const open = new Set<{ resource: AnyResource }>();

/** Keeps the resource current until the function that it gives is called. */
export function holdOpen<Data>(resource: Resource<Data>): () => void {
  const hold = { resource: resource as AnyResource };
  open.add(hold);
  return () => open.delete(hold);
}

/** It waits for none, so that a slow one holds up no other. */
function reloadOpen(isWanted: (resource: AnyResource) => boolean) {
  const wanted = [...open].map(({ resource }) => resource).filter(isWanted);
  const byKey = new Map(wanted.map((resource) => [resource.key, resource]));
  byKey.forEach((resource) => void loadResource(resource));
}

function isDue(resource: AnyResource): boolean {
  const { data, error, isLoading } = peekResource(resource);
  if (isLoading) return false;
  const gapMs =
    error && PASSING_FAILURES.includes(error.code)
      ? RETRY_AFTER_MS
      : resource.recheckAfterMs?.(data);
  return gapMs !== undefined && ageMs(resource) >= gapMs;
}

/** A weak signal comes and goes without the phone ever saying so, so failed loads are tried again. */
export const reloadDueResources = async () => reloadOpen(isDue);

/** Reloads what is open when the app or the signal comes back, and when money moves. */
export function reloadOnChanges(): () => void {
  const onMoneyMoved = () =>
    reloadOpen(({ followsMoney = false }) => followsMoney);
  const stops = [
    onResume(() => reloadOpen(isStale)),
    useAccount.subscribe(({ user }, { user: before }) => {
      if (user && before && user.balanceVersion !== before.balanceVersion) {
        onMoneyMoved();
      }
    }),
    useTransactions.subscribe((now, before) => {
      if (now.statusVersion > before.statusVersion) onMoneyMoved();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
