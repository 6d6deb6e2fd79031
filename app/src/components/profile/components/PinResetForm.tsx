import { withoutSeparators } from '@topup/contract';
import { use } from 'react';
import { useForm } from 'react-hook-form';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { pinStrings } from '../../../strings/pin';
import { CodeField, NewPinFields, ResendCode } from '../../auth';
import { ScreenAids } from '../../common';
import { useCompletePinReset } from '../hooks/usePinActions';
import { NewPinPage } from './NewPinPage';

interface PinResetFormProps {
  title: string;
  phone: string;
  onDone: () => void;
}

export function PinResetForm({ title, phone, onDone }: PinResetFormProps) {
  const strings = useStrings(pinStrings);
  const format = useFormat();
  const { CodeAid } = use(ScreenAids);
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: { code: '', pin: '', pinAgain: '' },
  });
  const { run, isRunning, error, clearError } = useCompletePinReset();
  const submit = handleSubmit(async ({ code, pin }) => {
    const request = {
      code: withoutSeparators(code),
      newPin: withoutSeparators(pin),
    };
    if (await run(request)) onDone();
  });

  function describeFailure() {
    if (!error) return undefined;
    if (error.isOutcomeUnknown) return strings.resetUnknown;
    return error.code === 'pin_reset_not_approved'
      ? strings.resetClosed
      : format.error(error);
  }

  return (
    <NewPinPage
      title={title}
      failure={describeFailure()}
      isSaving={isRunning}
      onSave={submit}
    >
      <CodeField control={control} name="code" onChangeText={clearError} />
      {CodeAid && (
        <CodeAid
          onUse={(code) => setValue('code', code, { shouldValidate: true })}
        />
      )}
      <NewPinFields
        control={control}
        label={strings.newPin}
        onSubmit={() => submit()}
      />
      <ResendCode phone={phone} onSent={clearError} />
    </NewPinPage>
  );
}
