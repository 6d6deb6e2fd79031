import { SIGN_IN_CODE_LENGTH, parseDigitCode } from '@topup/contract';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { authStrings } from '../../../strings/auth';
import { spacing, typeScale } from '../../../theme';
import { FormField } from '../../common';
import type { FormFieldProps } from '../../common/FormField';

export const isCode = (typed: string) =>
  parseDigitCode(typed, SIGN_IN_CODE_LENGTH) !== null;

export function CodeField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values>, 'label'>
) {
  const strings = useStrings(authStrings);
  return (
    <FormField
      mono
      autoFocus
      label={strings.code}
      hint={strings.keepCodeSecret}
      inputMode="numeric"
      autoComplete="one-time-code"
      style={styles.code}
      validate={(typed) => isCode(typed) || strings.codeInvalid}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: {
    textAlign: 'center',
    fontSize: typeScale.title.fontSize,
    letterSpacing: spacing.sm,
  },
});
