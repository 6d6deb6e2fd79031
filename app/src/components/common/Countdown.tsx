import type { Instant } from '@topup/contract';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { useServerTime } from '../../hooks/useServerTime';
import { formatTimeLeft } from '../../utils/timeLeft';
import { Text } from './Text';
import type { TextProps } from './Text';

interface CountdownProps extends Omit<TextProps, 'children'> {
  until: Instant;
  /** Puts the time left into a sentence. */
  phrase?: (timeLeft: string) => string;
}

/** Its tick re-renders nothing else. To act on the end, use `useHasPassed`. */
export function Countdown({ until, phrase, style, ...text }: CountdownProps) {
  const language = useLanguage();
  const timeLeft = useServerTime((nowMs) =>
    formatTimeLeft(Date.parse(until) - nowMs, language)
  );
  return (
    <Text role="timer" style={[styles.steady, style]} {...text}>
      {phrase ? phrase(timeLeft) : timeLeft}
    </Text>
  );
}

const styles = StyleSheet.create({
  steady: { fontVariant: ['tabular-nums'] },
});
