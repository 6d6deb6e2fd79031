import { NAME_MAX_LENGTH, tidyLine, withoutSeparators } from '@topup/contract';
import { useForm } from 'react-hook-form';
import { useSessionStage } from '../hooks/useSessionStage';
import { useStrings } from '../hooks/useStrings';
import { authStrings } from '../strings/auth';
import { commonStrings } from '../strings/common';
import { NewPinFields, useCreateProfile } from './auth';
import { Button, Dialog, ErrorNotice, FormField, Screen } from './common';

export function NewProfileScreen() {
  const strings = useStrings(authStrings);
  const common = useStrings(commonStrings);
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { name: '', pin: '', pinAgain: '' },
  });
  const { enterStage, signOut } = useSessionStage();
  const create = useCreateProfile();
  const submit = handleSubmit(({ name, pin }) =>
    create.run({ name: tidyLine(name), pin: withoutSeparators(pin) })
  );
  const enter = () => enterStage('signedIn');

  function judgeName(typed: string) {
    const { length } = tidyLine(typed);
    if (length === 0) return strings.nameRequired;
    return length <= NAME_MAX_LENGTH || strings.nameTooLong;
  }

  return (
    <Screen
      title={strings.profileTitle}
      footer={
        <>
          <ErrorNotice error={create.error} />
          <Button
            label={common.continue}
            busy={create.isRunning}
            onPress={submit}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="name"
        label={strings.name}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        validate={judgeName}
        onSubmitEditing={() => setFocus('pin')}
      />
      <NewPinFields control={control} onSubmit={() => submit()} />
      <Button
        compact
        variant="text"
        label={strings.otherNumber}
        onPress={signOut}
      />
      <Dialog
        visible={create.error?.code === 'profile_exists'}
        title={strings.profileTitle}
        message={strings.profileExists}
        onClose={enter}
        actions={<Button label={common.continue} onPress={enter} />}
      />
    </Screen>
  );
}
