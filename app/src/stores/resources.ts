import { SECOND_MS } from '@topup/contract';
import type { ApiError } from '../services/api/ApiError';
import { toApiError } from '../services/api/toApiError';
import { reportError } from '../services/crashReports';
import { userStorage } from '../services/storage';
import { createUserStore, sameSessionCheck } from './userStore';

/** Something read from the server and shared by every screen that names its key. */
export interface Resource<Data> {
  key: string;
  load: (known: Data | undefined) => Promise<Data>;
  /** Keeps it on the phone for reading offline; a function picks what is kept. */
  persist?: boolean | ((data: Data) => Data);
  /** A screen that opens within this time does not ask again. */
  freshForMs?: number;
  /** While it is open, it is asked for again at this age. */
  recheckAfterMs?: (known: Data | undefined) => number;
  /** While it is open, it is asked for again when the balance or a sale's status changes. */
  followsMoney?: boolean;
}

export interface ResourceState<Data> {
  data?: Data;
  error?: ApiError;
  /** A load has failed or is overdue, and none has succeeded since. */
  isBehind?: boolean;
  /** The latest load has not ended. */
  isLoading?: boolean;
  askedAtMs?: number;
  askedInTurn?: number;
  /** Replies can overtake each other; one to an earlier turn than this is dropped. */
  turn?: number;
}

/** A stalled link fails only at the request's timeout, which is too late to say so. */
const OVERDUE_AFTER_MS = 4 * SECOND_MS;

let lastTurn = 0;

const storageKey = (key: string) => `resource:${key}`;

export const useResources = createUserStore<
  Record<string, ResourceState<unknown> | undefined>
>({});

export function peekResource<Data>({
  key,
}: Resource<Data>): ResourceState<Data> {
  return (useResources.getState()[key] ?? {}) as ResourceState<Data>;
}

function patch<Data>(resource: Resource<Data>, changes: ResourceState<Data>) {
  useResources.setState({
    [resource.key]: { ...peekResource(resource), ...changes },
  });
}

/** Takes data that came with a change of ours, and drops any load begun before it. */
export function setResource<Data>(
  resource: Resource<Data>,
  data: Data,
  turn = ++lastTurn
): void {
  const { persist, key } = resource;
  const known = peekResource(resource);
  patch(resource, { data, error: undefined, isBehind: false, turn });
  if (persist && data !== known.data) {
    userStorage.keep(storageKey(key), persist === true ? data : persist(data));
  }
}

export async function restoreResource<Data>(
  resource: Resource<Data>
): Promise<void> {
  const isMissing = () => peekResource(resource).data === undefined;
  if (!resource.persist || !isMissing()) return;
  const isSameSession = sameSessionCheck();
  const data = await userStorage.read<Data>(storageKey(resource.key));
  if (data !== undefined && isSameSession() && isMissing()) {
    patch(resource, { data });
  }
}

/** Works a change of ours into what is known, since the next load may be slow or fail. */
export async function amendResource<Data>(
  resource: Resource<Data>,
  amend: (known: Data) => Data
): Promise<void> {
  await restoreResource(resource);
  const { data, turn = 0 } = peekResource(resource);
  if (data !== undefined) setResource(resource, amend(data), turn);
}

/** Puts what we have just saved in a list, in place of the old. Null only removes. */
export function replaceInResource<Item>(
  resource: Resource<Item[]>,
  isOld: (item: Item) => boolean,
  saved: Item | null
): void {
  const others = peekResource(resource).data?.filter((item) => !isOld(item));
  if (others) setResource(resource, saved ? [saved, ...others] : others);
  else void loadResource(resource);
}

/** True from the start of a load until one succeeds. */
export function isUnconfirmed({
  askedInTurn = 0,
  turn = 0,
}: ResourceState<unknown>): boolean {
  return askedInTurn > turn;
}

export async function forgetResources(): Promise<void> {
  await userStorage.wipe(storageKey('')).catch(reportError);
  useResources.setState({}, true);
}

/** Never rejects: a failure is kept beside whatever was known before. */
export async function loadResource<Data>(
  resource: Resource<Data>
): Promise<void> {
  const turn = ++lastTurn;
  const isSameSession = sameSessionCheck();
  const isNews = () =>
    isSameSession() && turn > (peekResource(resource).turn ?? 0);
  patch(resource, {
    askedAtMs: Date.now(),
    askedInTurn: turn,
    isLoading: true,
  });
  await restoreResource(resource);
  const overdue = setTimeout(() => {
    if (isNews()) patch(resource, { isBehind: true });
  }, OVERDUE_AFTER_MS);
  try {
    const data = await resource.load(peekResource(resource).data);
    if (isNews()) setResource(resource, data, turn);
  } catch (caught) {
    const error = toApiError(caught);
    if (isNews()) patch(resource, { error, isBehind: true });
  } finally {
    clearTimeout(overdue);
    if (peekResource(resource).askedInTurn === turn)
      patch(resource, { isLoading: false });
  }
}

/** Since it was last asked for. The phone's clock can be set back. */
export function ageMs<Data>(resource: Resource<Data>): number {
  return Math.abs(Date.now() - (peekResource(resource).askedAtMs ?? 0));
}

export function isStale<Data>(resource: Resource<Data>): boolean {
  const { error } = peekResource(resource);
  return error !== undefined || ageMs(resource) >= (resource.freshForMs ?? 0);
}
