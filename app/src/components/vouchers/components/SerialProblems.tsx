import { SERIAL_FAULTS } from '@topup/contract';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../strings/common';
import { voucherStrings } from '../../../strings/vouchers';
import { colors, radii, spacing } from '../../../theme';
import { Button, Dialog, Text } from '../../common';
import type { SerialOrder } from '../hooks/useSerialOrder';

interface SerialProblemsProps {
  serialOrder: SerialOrder;
}

export function SerialProblems({ serialOrder }: SerialProblemsProps) {
  const strings = useStrings(voucherStrings);
  const common = useStrings(commonStrings);
  const { findings, order, dismiss } = serialOrder;
  if (!findings) return null;

  const { valid, problems } = findings;
  const groups = SERIAL_FAULTS.map((fault) => ({
    fault,
    serials: problems
      .filter((one) => one.fault === fault)
      .map((one) => one.destination),
  })).filter(({ serials }) => serials.length > 0);

  return (
    <Dialog
      title={strings.problemsTitle(problems.length)}
      message={strings.problemsHelp}
      onClose={dismiss}
      actions={
        <>
          {valid.length > 0 && (
            <Button
              label={strings.continueWith(valid.length)}
              onPress={() => order(valid)}
            />
          )}
          <Button variant="secondary" label={common.close} onPress={dismiss} />
        </>
      }
    >
      {groups.map(({ fault, serials }) => (
        <View
          key={fault}
          role="group"
          aria-label={strings.problems[fault]}
          style={styles.group}
        >
          <Text size="small" font="bold" color="failure">
            {strings.problems[fault]}
          </Text>
          <Text selectable size="small" font="mono">
            {serials.join('\n')}
          </Text>
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  group: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.page,
  },
});
