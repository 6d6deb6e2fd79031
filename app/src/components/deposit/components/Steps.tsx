import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { depositStrings } from '../../../strings/deposit';
import { radii, spacing, tints } from '../../../theme';
import { Card, Notice, SectionTitle, Text } from '../../common';

interface StepsProps {
  steps: string[];
  isAutomatic: boolean;
}

export function Steps({ steps, isAutomatic }: StepsProps) {
  const strings = useStrings(depositStrings);
  const all = isAutomatic ? [...steps, strings.creditedByItself] : steps;
  return (
    <>
      {!isAutomatic && (
        <Notice
          icon="clock"
          title={strings.creditedByStaff}
          message={strings.creditedByStaffHelp}
        />
      )}
      <Card>
        <SectionTitle title={strings.howToPay} />
        {all.map((step, index) => (
          <View key={step} style={styles.step}>
            <View style={styles.number}>
              <Text
                size="caption"
                font="bold"
                color="accent"
                allowFontScaling={false}
              >
                {index + 1}
              </Text>
            </View>
            <Text size="small" color="secondary" style={styles.words}>
              {step}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  number: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tints.accent,
  },
  words: { flex: 1 },
});
