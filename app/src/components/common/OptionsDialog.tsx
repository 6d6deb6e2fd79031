import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../strings/common';
import { spacing } from '../../theme';
import { Button } from './Button';
import { Chip } from './Chip';
import { Dialog } from './Dialog';
import { RadioRow } from './RadioRow';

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

/** More than this would not fit a small phone, and become chips. */
const MOST_ROWS = 7;

export function OptionsDialog<Value>({
  title,
  options,
  value,
  onChoose,
  onClose,
  children,
}: OptionsDialogProps<Value>) {
  const common = useStrings(commonStrings);
  const asChips = options.length > MOST_ROWS;
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <Button variant="secondary" label={common.close} onPress={onClose} />
      }
    >
      <View
        role="radiogroup"
        aria-label={title}
        style={asChips ? styles.chips : styles.rows}
      >
        {options.map((option) => {
          const { label } = option;
          const isChosen = option.value === value;
          const choose = () => onChoose(option.value);
          return asChips ? (
            <Chip
              key={label}
              label={label}
              selected={isChosen}
              onPress={choose}
            />
          ) : (
            <RadioRow
              key={label}
              title={label}
              isChosen={isChosen}
              onPress={choose}
            />
          );
        })}
        {children}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    marginHorizontal: -spacing.md,
  },
});
