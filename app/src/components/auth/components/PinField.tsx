import { PIN_LENGTH, parseDigitCode } from '@topup/contract';
import type { FieldValues } from 'react-hook-form';
import { useStrings } from '../../../hooks/useStrings';
import { authStrings } from '../../../strings/auth';
import { FormField } from '../../common';
import type { FormFieldProps } from '../../common/FormField';

export const parsePin = (typed: string) => parseDigitCode(typed, PIN_LENGTH);

export function PinField<Values extends FieldValues>(
  props: FormFieldProps<Values>
) {
  const strings = useStrings(authStrings);
  return (
    <FormField
      mono
      secureTextEntry
      inputMode="numeric"
      autoComplete="off"
      validate={(typed) => parsePin(typed) !== null || strings.pinInvalid}
      {...props}
    />
  );
}
