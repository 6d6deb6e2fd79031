import { StyleSheet, View } from 'react-native';
import { typeScale } from '../../theme';
import type { ColorName } from '../../theme';
import { serialGroups } from '../../utils/serialGroups';
import { Text } from './Text';

interface SerialNumberProps {
  value: string;
  /** Exactly twice the size. */
  large?: boolean;
  color?: ColorName;
}

export function SerialNumber({ value, large, color }: SerialNumberProps) {
  const fontSize = typeScale.body.fontSize * (large ? 2 : 1);
  const glyphs = { fontSize, lineHeight: fontSize * 1.4 };
  const gap = fontSize / 2;
  const groups = serialGroups(value);
  // A margin would push each full line off centre.
  const isEvenlySpaced = groups.every(({ hasGapAfter }) => hasGapAfter);
  return (
    <View
      accessible
      role="group"
      aria-label={value}
      testID="serial-number"
      style={[styles.groups, isEvenlySpaced && { columnGap: gap }]}
    >
      {groups.map(({ text, hasGapAfter }, index) => (
        <Text
          key={index}
          font="monoBold"
          color={color}
          maxFontSizeMultiplier={1.3}
          style={[
            glyphs,
            hasGapAfter && !isEvenlySpaced && { marginRight: gap },
          ]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  groups: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
});
