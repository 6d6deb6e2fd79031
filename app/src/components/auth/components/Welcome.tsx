import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { authStrings } from '../../../strings/auth';
import { spacing } from '../../../theme';
import { IconTile, Text } from '../../common';

export function Welcome() {
  const strings = useStrings(authStrings);
  return (
    <View style={styles.welcome}>
      <View style={styles.tiles}>
        <IconTile name="wifi" tone="success" size={48} />
        <IconTile name="wallet" size={72} />
        <IconTile name="bolt" tone="pending" size={48} />
      </View>
      <Text size="title" font="bold" align="center">
        {strings.headline}
      </Text>
      <Text color="muted" align="center">
        {strings.pitch}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  welcome: { gap: spacing.sm, paddingVertical: spacing.lg },
  tiles: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
  },
});
