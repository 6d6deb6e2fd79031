import type { DestinationRule } from '@topup/contract';
import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { voucherStrings } from '../../../strings/vouchers';
import { sizes, typeScale } from '../../../theme';
import { FormField } from '../../common';
import { serialLengths } from '../utils/serialForm';
import type { SerialForm } from '../utils/serialForm';
import type { EntryRefusal } from '../utils/serialRange';

interface SerialFieldsProps {
  control: Control<SerialForm>;
  mode: SerialForm['mode'];
  rule: DestinationRule;
  refusal: EntryRefusal | undefined;
}

const QUOTED_LENGTH = 40;

const shortened = (text: string) =>
  text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text;

export function SerialFields({
  control,
  mode,
  rule,
  refusal,
}: SerialFieldsProps) {
  const strings = useStrings(voucherStrings);
  const lengths = serialLengths(rule);
  const digits = lengths ? strings.digits(...lengths) : undefined;
  const { fault, line } = refusal ?? {};
  const error =
    fault &&
    [
      line && strings.atLine(line.number, shortened(line.text)),
      strings.faults[fault],
      fault === 'firstInvalid' && digits && `(${digits})`,
    ]
      .filter(Boolean)
      .join(' ');

  if (mode === 'list') {
    return (
      <FormField
        key="list"
        mono
        multiline
        autoFocus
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
        autoFocus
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
