import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';
import { useStrings } from '../../../hooks/useStrings';
import { voucherStrings } from '../../../strings/vouchers';
import { colors, fonts, spacing, tints } from '../../../theme';
import { Card, Text } from '../../common';

/** Bars and gaps in turn. */
const BARCODE_DASHES = [2, 1.5, 1, 2.5, 3.5, 1, 1, 1.5, 2.5, 3, 1, 1, 3, 2];

function VoucherBack() {
  return (
    <Svg width={132} height={92} viewBox="0 0 132 92" aria-hidden>
      <Rect width={132} height={92} rx={9} fill={colors.paper} />
      <Rect
        x={12}
        y={11}
        width={108}
        height={17}
        rx={4}
        fill={colors.paperLine}
      />
      <Path
        d="M22 24l7-9m7 9l7-9m7 9l7-9m7 9l7-9m7 9l7-9m7 9l7-9m7 9l4-5"
        stroke={colors.muted}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
      <Path
        d="M16 46h100"
        stroke={colors.ink}
        strokeWidth={20}
        strokeDasharray={BARCODE_DASHES}
      />
      <Rect
        x={9}
        y={62}
        width={114}
        height={22}
        rx={6}
        fill={tints.accent}
        stroke={colors.accent}
        strokeWidth={2.5}
      />
      <SvgText
        x={66}
        y={77}
        fill={colors.text}
        fontFamily={fonts.monoBold}
        fontSize={11.5}
        textAnchor="middle"
      >
        0012 3456 7890
      </SvgText>
    </Svg>
  );
}

export function SerialGuide() {
  const strings = useStrings(voucherStrings);
  return (
    <Card style={styles.guide}>
      <VoucherBack />
      <View style={styles.words}>
        <Text size="small" font="bold">
          {strings.whereTitle}
        </Text>
        <Text size="small" color="muted">
          {strings.where}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  guide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  words: { flexGrow: 1, flexBasis: 150, gap: spacing.xs },
});
