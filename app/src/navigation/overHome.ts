import type { NavigationState } from '@react-navigation/native';

/** The state to reset to, so that Back leads Home. Home keeps its key, and so is not mounted again. */
export function overHome<Route>(
  navigation: { getState(): NavigationState | undefined },
  route: Route
) {
  const home = {
    name: 'Home',
    key: navigation.getState()?.routes[0]?.key,
  } as const;
  return { index: 1, routes: [home, route] };
}
