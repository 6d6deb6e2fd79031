import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme';
import type { ColorName } from '../../theme';
import { ICON_PATHS } from './iconPaths';
import type { IconName } from './iconPaths';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export const Icon = memo(function LineIcon({
  name,
  size = 22,
  color = 'text',
}: IconProps) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={FIXED_SIZE}
      aria-hidden
    >
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={colors[color]}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});

const FIXED_SIZE = { flexShrink: 0 };
