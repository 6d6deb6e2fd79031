import { withoutSeparators } from '@topup/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useFormat } from '../hooks/useFormat';
import { useStrings } from '../hooks/useStrings';
import type { ScreenProps } from '../navigation/routes';
import { pinStrings } from '../strings/pin';
import { profileStrings } from '../strings/profile';
import { NewPinFields, PinField } from './auth';
import { Button } from './common';
import { NewPinPage, PinChanged, useChangePin } from './profile';

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>) {
  const strings = useStrings(pinStrings);
  const profile = useStrings(profileStrings);
  const format = useFormat();
  const [isChanged, setIsChanged] = useState(false);
  const { control, handleSubmit } = useForm({
    defaultValues: { currentPin: '', pin: '', pinAgain: '' },
  });
  const { run, isRunning, error, clearError } = useChangePin();
  const submit = handleSubmit(async ({ currentPin, pin }) => {
    const request = {
      currentPin: withoutSeparators(currentPin),
      newPin: withoutSeparators(pin),
    };
    if (await run(request)) setIsChanged(true);
  });

  if (isChanged) return <PinChanged title={profile.changePin} />;
  return (
    <NewPinPage
      title={profile.changePin}
      failure={
        error &&
        (error.isOutcomeUnknown ? strings.changeUnknown : format.error(error))
      }
      isSaving={isRunning}
      onSave={submit}
    >
      <PinField
        autoFocus
        control={control}
        name="currentPin"
        label={strings.currentPin}
        onChangeText={clearError}
      />
      <NewPinFields
        control={control}
        label={strings.newPin}
        onSubmit={() => submit()}
      />
      <Button
        compact
        variant="text"
        label={profile.forgotPin}
        onPress={() => navigation.replace('ForgotPin')}
      />
    </NewPinPage>
  );
}
