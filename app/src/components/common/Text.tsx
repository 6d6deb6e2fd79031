import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';
import { colors, fonts, typeScale } from '../../theme';
import type { ColorName } from '../../theme';

export interface TextProps extends NativeTextProps {
  size?: keyof typeof typeScale;
  font?: keyof typeof fonts;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  size = 'body',
  font = 'regular',
  color = 'text',
  align,
  style,
  ...rest
}: TextProps) {
  const look = {
    ...typeScale[size],
    fontFamily: fonts[font],
    color: colors[color],
    textAlign: align,
  };
  return (
    <NativeText
      // React Native translates `aria-live` for a View, but not for a Text.
      accessibilityLiveRegion={
        rest['aria-live'] === 'polite' ? 'polite' : undefined
      }
      maxFontSizeMultiplier={2}
      style={[look, style]}
      {...rest}
    />
  );
}
