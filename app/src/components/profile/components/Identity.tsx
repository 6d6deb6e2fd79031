import type { User } from '@topup/contract';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../theme';
import { Card, IconTile, Text } from '../../common';

interface IdentityProps {
  user: User;
}

export function Identity({ user }: IdentityProps) {
  return (
    <Card style={styles.card}>
      <IconTile name="user" size={56} />
      <View style={styles.words}>
        <Text size="heading" font="bold">
          {user.name}
        </Text>
        <Text size="small" font="mono" color="secondary">
          {user.phone}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    borderRadius: radii.card,
  },
  words: { flex: 1, gap: spacing.xxs },
});
