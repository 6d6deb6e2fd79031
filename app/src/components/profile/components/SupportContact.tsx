import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { profileStrings } from '../../../strings/profile';
import { spacing } from '../../../theme';
import { Card, CopyButton, Text } from '../../common';

interface SupportContactProps {
  contact: string | undefined;
}

export function SupportContact({ contact }: SupportContactProps) {
  const strings = useStrings(profileStrings);
  if (!contact) return null;
  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <Text size="small" color="muted">
          {strings.support}
        </Text>
        <Text selectable font="semibold">
          {contact}
        </Text>
      </View>
      <CopyButton text={contact} what={strings.supportContact} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  words: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
});
