import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { deletionStrings } from '../../../strings/deletion';
import { spacing } from '../../../theme';
import { Card, Icon, SectionTitle, Text } from '../../common';

const EFFECTS = [
  ['trash', 'erased'],
  ['closeCircle', 'depositsCancelled'],
  ['signOut', 'signedOut'],
] as const;

export function DeletionEffects() {
  const strings = useStrings(deletionStrings);
  return (
    <Card>
      <SectionTitle title={strings.cannotBeUndone} />
      {EFFECTS.map(([icon, effect]) => (
        <View key={effect} style={styles.row}>
          <Icon name={icon} color="muted" size={20} />
          <Text size="small" color="secondary" style={styles.words}>
            {strings[effect]}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  words: { flex: 1 },
});
