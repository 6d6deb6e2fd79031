import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../strings/common';
import { spacing } from '../../../theme';
import { Button, Dialog, RadioRow } from '../../common';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface OptionsDialogProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onChoose: (value: Value) => void;
  onClose: () => void;
  /** Further rows. */
  children?: ReactNode;
}

export function OptionsDialog<Value>({
  title,
  options,
  value,
  onChoose,
  onClose,
  children,
}: OptionsDialogProps<Value>) {
  const common = useStrings(commonStrings);
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <Button variant="secondary" label={common.close} onPress={onClose} />
      }
    >
      <View role="radiogroup" aria-label={title} style={styles.rows}>
        {options.map((option) => (
          <RadioRow
            key={option.label}
            title={option.label}
            isChosen={option.value === value}
            onPress={() => onChoose(option.value)}
          />
        ))}
        {children}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg },
});
