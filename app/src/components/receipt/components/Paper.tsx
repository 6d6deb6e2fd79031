import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { colors, radii, spacing } from '../../../theme';
import { Text } from '../../common';

interface PaperProps {
  shopName: string;
  title: string;
  footer: string;
  children: ReactNode;
}

const TEETH = 24;
const TORN_EDGE = `M0 0V1${'l1 5l1-5'.repeat(TEETH)}V0Z`;

/** Drawn, because phones can't dash one side of a border. */
export function PaperRule() {
  return (
    <Svg width="100%" height={2} aria-hidden>
      <Line
        x2="100%"
        y1={1}
        y2={1}
        stroke={colors.muted}
        strokeDasharray="4 4"
      />
    </Svg>
  );
}

/** A till slip with the shop's own head and foot. */
export function Paper({ shopName, title, footer, children }: PaperProps) {
  return (
    <View testID="paper">
      <View style={styles.sheet}>
        <View style={styles.head}>
          <Text size="heading" font="bold" color="ink" align="center">
            {shopName || title}
          </Text>
          {shopName ? (
            <Text size="small" color="fadedInk" align="center">
              {title}
            </Text>
          ) : null}
        </View>
        <PaperRule />
        {children}
        <PaperRule />
        <Text size="small" color="fadedInk" align="center">
          {footer}
        </Text>
      </View>
      <Svg
        width="100%"
        height={8}
        viewBox={`0 0 ${2 * TEETH} 6`}
        preserveAspectRatio="none"
        style={styles.edge}
        aria-hidden
      >
        <Path d={TORN_EDGE} fill={colors.paper} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderTopLeftRadius: radii.row,
    borderTopRightRadius: radii.row,
    backgroundColor: colors.paper,
  },
  head: { gap: spacing.xxs },
  edge: { marginTop: -1 },
});
