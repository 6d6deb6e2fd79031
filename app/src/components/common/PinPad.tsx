import { PIN_LENGTH, SECOND_MS } from '@topup/contract';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useHardwareKeys } from '../../hooks/useHardwareKeys';
import { useIsScreenShort } from '../../hooks/useIsScreenShort';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../strings/common';
import { colors, radii, spacing } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DIGIT_ROWS = ['123', '456', '789'];
/** After the last digit, so that one tap too many does not begin the next try. */
const REST_MS = SECOND_MS;

interface PinPadProps {
  label: string;
  /** Called on the last digit. The pad then empties itself. */
  onComplete: (pin: string) => void;
  /** Shown in place of the label until typing starts again. */
  error?: string;
  busy?: boolean;
  disabled?: boolean;
}

export function PinPad({
  label,
  onComplete,
  error,
  busy = false,
  disabled = false,
}: PinPadProps) {
  const strings = useStrings(commonStrings);
  const gaps = useIsScreenShort() && styles.close;
  // A ref, so that taps quicker than a render are all counted.
  const pin = useRef('');
  const [count, setCount] = useState(0);
  const isFull = count === PIN_LENGTH;
  const isInert = disabled || busy || isFull;
  const shownCount = isFull ? 0 : count;
  const shownError = shownCount === 0 && !busy ? error : undefined;

  useEffect(() => {
    if (!isFull) return;
    const timer = setTimeout(() => {
      pin.current = '';
      setCount(0);
    }, REST_MS);
    return () => clearTimeout(timer);
  }, [isFull]);

  function change(typed: string) {
    if (pin.current.length === PIN_LENGTH) return;
    pin.current = typed;
    setCount(typed.length);
    if (typed.length === PIN_LENGTH) onComplete(typed);
  }

  const deleteDigit = () => change(pin.current.slice(0, -1));

  useHardwareKeys((key) => {
    if (isInert) return;
    if (/^\d$/.test(key)) change(pin.current + key);
    if (key === 'Backspace') deleteDigit();
  });

  const digitKey = (digit: string) => (
    <Touchable
      key={digit}
      disabled={isInert}
      onPress={() => change(pin.current + digit)}
      style={[styles.key, styles.digit]}
    >
      <Text size="title" font="semibold" maxFontSizeMultiplier={1.3}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <View style={[styles.pad, gaps]}>
      <Text
        size="small"
        font="semibold"
        align="center"
        color={shownError ? 'failure' : 'secondary'}
        role={shownError ? 'alert' : undefined}
        aria-live="polite"
      >
        {shownError ?? label}
      </Text>
      <View
        accessible
        aria-live="polite"
        role="img"
        aria-label={
          busy ? strings.loading : strings.digitsEntered(shownCount, PIN_LENGTH)
        }
        style={styles.dots}
      >
        {busy ? (
          <ActivityIndicator color={colors.accent} aria-hidden />
        ) : (
          Array.from({ length: PIN_LENGTH }, (_, place) => (
            <View
              key={place}
              style={[styles.dot, place < shownCount && styles.filled]}
            />
          ))
        )}
      </View>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={[styles.row, gaps]}>
          {[...digits].map(digitKey)}
        </View>
      ))}
      <View style={[styles.row, gaps]}>
        <View style={styles.key} />
        {digitKey('0')}
        <Touchable
          aria-label={strings.deleteDigit}
          disabled={isInert}
          onPress={deleteDigit}
          style={styles.key}
        >
          <Icon name="backspace" color="secondary" size={26} />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { alignSelf: 'stretch', gap: spacing.sm },
  dots: {
    height: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    marginBottom: spacing.xs,
  },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.muted,
  },
  filled: { backgroundColor: colors.accent, borderColor: colors.accent },
  row: { flexDirection: 'row', gap: spacing.sm },
  close: { gap: spacing.xs },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  digit: { backgroundColor: colors.raised },
});
