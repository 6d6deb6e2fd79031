import { useWindowDimensions } from 'react-native';

const SHORT_BELOW = 680;

/** On such a screen, the PIN pad and what it pays for fit only when set close. */
export function useIsScreenShort(): boolean {
  return useWindowDimensions().height < SHORT_BELOW;
}
