import type { DestinationRule } from '@topup/contract';
import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { voucherStrings } from '../../../strings/vouchers';
import { sizes, typeScale } from '../../../theme';
import { FormField } from '../../common';
import { serialLengths } from '../utils/serialForm';
import type { SerialForm } from '../utils/serialForm';
import type { EntryFault } from '../utils/serialRange';

interface SerialFieldsProps {
  control: Control<SerialForm>;
  mode: SerialForm['mode'];
  rule: DestinationRule;
  fault: EntryFault | undefined;
}

export function SerialFields({
  control,
  mode,
  rule,
  fault,
}: SerialFieldsProps) {
  const strings = useStrings(voucherStrings);
  const lengths = serialLengths(rule);
  const digits = lengths ? strings.digits(...lengths) : undefined;
  const error =
    fault &&
    [strings.faults[fault], fault === 'firstInvalid' && digits && `(${digits})`]
      .filter(Boolean)
      .join(' ');

  if (mode === 'list') {
    return (
      <FormField
        key="list"
        mono
        multiline
        control={control}
        name="list"
        label={strings.list}
        hint={strings.listHint}
        error={error}
        autoCapitalize="none"
        style={styles.list}
      />
    );
  }

  const isRange = mode === 'range';
  const blamesFirst = !isRange || fault === 'firstInvalid';
  return (
    <>
      <FormField
        mono
        control={control}
        name="first"
        inputMode="numeric"
        label={isRange ? strings.first : strings.serial}
        placeholder={digits}
        error={blamesFirst ? error : undefined}
      />
      {isRange && (
        <FormField
          mono
          control={control}
          name="last"
          inputMode="numeric"
          label={strings.last}
          placeholder={digits}
          hint={strings.rangeHint}
          error={blamesFirst ? undefined : error}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A full batch scrolls inside the box, so its hint and error stay in view.
  list: { height: 3 * sizes.button, ...typeScale.body },
});
