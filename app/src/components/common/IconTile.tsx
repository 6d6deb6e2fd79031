import { StyleSheet, View } from 'react-native';
import { tints } from '../../theme';
import type { Tone } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ name, tone = 'accent', size = 40 }: IconTileProps) {
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tints[tone] }]}>
      <Icon name={name} color={tone} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
