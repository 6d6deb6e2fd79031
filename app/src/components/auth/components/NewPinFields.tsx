import type { Control, FieldPathByValue } from 'react-hook-form';
import { useStrings } from '../../../hooks/useStrings';
import { authStrings } from '../../../strings/auth';
import { PinField, parsePin } from './PinField';

interface NewPinForm {
  pin: string;
  pinAgain: string;
}

interface NewPinFieldsProps<Values extends NewPinForm> {
  control: Control<Values>;
  label?: string;
  onSubmit: () => void;
}

export function NewPinFields<Values extends NewPinForm>({
  control,
  label,
  onSubmit,
}: NewPinFieldsProps<Values>) {
  type Name = FieldPathByValue<Values, string>;
  const strings = useStrings(authStrings);
  return (
    <>
      <PinField
        control={control}
        name={'pin' as Name}
        label={label ?? strings.pin}
        hint={strings.profileIntro}
      />
      <PinField
        control={control}
        name={'pinAgain' as Name}
        label={strings.pinAgain}
        onSubmitEditing={onSubmit}
        validate={(typed, { pin }) =>
          parsePin(typed) === parsePin(pin) || strings.pinsDiffer
        }
      />
    </>
  );
}
