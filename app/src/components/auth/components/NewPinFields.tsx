import { PIN_LENGTH, parseDigitCode } from '@topup/contract';
import type { Control } from 'react-hook-form';
import { useStrings } from '../../../hooks/useStrings';
import { authStrings } from '../../../strings/auth';
import { FormField } from '../../common';

export interface ProfileForm {
  name: string;
  pin: string;
  pinAgain: string;
}

interface NewPinFieldsProps {
  control: Control<ProfileForm>;
  onSubmit: () => void;
}

export const parsePin = (typed: string) => parseDigitCode(typed, PIN_LENGTH);

const SECRET_DIGITS = {
  mono: true,
  secureTextEntry: true,
  inputMode: 'numeric',
  autoComplete: 'off',
} as const;

export function NewPinFields({ control, onSubmit }: NewPinFieldsProps) {
  const strings = useStrings(authStrings);
  return (
    <>
      <FormField
        {...SECRET_DIGITS}
        control={control}
        name="pin"
        label={strings.pin}
        hint={strings.profileIntro}
        validate={(typed) => parsePin(typed) !== null || strings.pinInvalid}
      />
      <FormField
        {...SECRET_DIGITS}
        control={control}
        name="pinAgain"
        label={strings.pinAgain}
        onSubmitEditing={onSubmit}
        validate={(typed, { pin }) =>
          parsePin(typed) === parsePin(pin) || strings.pinsDiffer
        }
      />
    </>
  );
}
