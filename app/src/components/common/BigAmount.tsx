import { useWindowDimensions } from 'react-native';
import type { Rupiah } from '@topup/contract';
import { useFormat } from '../../hooks/useFormat';
import { sizes, spacing } from '../../theme';
import { Text } from './Text';
import type { TextProps } from './Text';

interface BigAmountProps extends TextProps {
  amount: Rupiah;
}

const LARGEST_SIZE = 42;
const GLYPH_WIDTH_EM = 0.64;

/** As large as fits on one line of a card. Children, if given, restyle the same figure. */
export function BigAmount({ amount, children, ...rest }: BigAmountProps) {
  const figure = useFormat().rupiah(amount);
  const { width } = useWindowDimensions();
  const room = Math.min(width, sizes.widestPhone) - 4 * spacing.lg;
  const fontSize = Math.min(
    LARGEST_SIZE,
    Math.floor(room / (figure.length * GLYPH_WIDTH_EM))
  );
  return (
    <Text
      font="bold"
      align="center"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
      {...rest}
    >
      {children ?? figure}
    </Text>
  );
}
