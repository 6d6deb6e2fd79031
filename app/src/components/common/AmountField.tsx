import { parseRupiah } from '@topup/contract';
import type { Rupiah } from '@topup/contract';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../strings/common';
import { fonts, typeScale } from '../../theme';
import { FormField } from './FormField';
import type { FormFieldProps } from './FormField';

interface AmountFieldProps<Values extends FieldValues> extends Omit<
  FormFieldProps<Values>,
  'validate'
> {
  /** Judges an amount that could be read. Gives true, or the message to show. */
  validate?: (amount: Rupiah) => true | string;
}

/** Holds the text as typed; read it with `parseRupiah`. */
export function AmountField<Values extends FieldValues>({
  validate,
  ...rest
}: AmountFieldProps<Values>) {
  const strings = useStrings(commonStrings);
  return (
    <FormField
      prefix="Rp"
      inputMode="numeric"
      style={styles.figure}
      validate={(typed) => {
        if (typed.trim() === '') return strings.amountRequired;
        const amount = parseRupiah(typed);
        if (amount === null) return strings.amountUnclear;
        return validate?.(amount) ?? true;
      }}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  figure: { fontFamily: fonts.bold, fontSize: typeScale.title.fontSize },
});
