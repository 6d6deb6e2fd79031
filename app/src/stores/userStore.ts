import { create } from 'zustand';

const resets: (() => void)[] = [];
let epoch = 0;

/** A store that is emptied when the session ends. */
export function createUserStore<State>(emptyState: State) {
  const store = create<State>(() => emptyState);
  resets.push(() => store.setState(emptyState, true));
  return store;
}

export function emptyUserStores(): void {
  epoch += 1;
  resets.forEach((reset) => reset());
}

/** Gives a check that turns false once the present session has ended. */
export function sameSessionCheck(): () => boolean {
  const startedIn = epoch;
  return () => epoch === startedIn;
}
