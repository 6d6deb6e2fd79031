import { changePreferences, usePreferences } from '../stores/preferences';
import type { Preferences } from '../stores/preferences';

/** Like `useState`, for a choice that the phone keeps. */
export function usePreference<Name extends keyof Preferences>(name: Name) {
  const value = usePreferences((state) => state[name]);
  const change = (chosen: Preferences[Name]) =>
    changePreferences({ [name]: chosen });
  return [value, change] as const;
}
