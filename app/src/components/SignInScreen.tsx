import { parseMobile, toLocalDigits } from '@topup/contract';
import { useForm } from 'react-hook-form';
import { useFormat } from '../hooks/useFormat';
import { usePreference } from '../hooks/usePreference';
import { useSessionStage } from '../hooks/useSessionStage';
import { useStrings } from '../hooks/useStrings';
import type { ScreenProps } from '../navigation/routes';
import { authStrings } from '../strings/auth';
import { Welcome, useSendCode } from './auth';
import { Button, FormField, Notice, Screen } from './common';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const strings = useStrings(authStrings);
  const format = useFormat();
  const { wasRejected } = useSessionStage();
  const [, chooseLanguage] = usePreference('chosenLanguage');
  const { control, handleSubmit } = useForm({ defaultValues: { phone: '' } });
  const send = useSendCode();

  const submit = handleSubmit(async (typed) => {
    const phone = toLocalDigits(typed.phone);
    if (await send.run(phone)) navigation.navigate('Code', { phone });
  });

  return (
    <Screen
      title={strings.signIn}
      headerActions={
        <Button
          compact
          variant="text"
          icon="globe"
          label={strings.otherLanguage}
          onPress={() => chooseLanguage(format.language === 'en' ? 'id' : 'en')}
        />
      }
      footer={
        <Button
          label={strings.sendCode}
          busy={send.isRunning}
          onPress={submit}
        />
      }
    >
      <Welcome />
      {wasRejected && (
        <Notice
          message={format.error({ code: 'session_invalid', details: {} })}
        />
      )}
      <FormField
        mono
        control={control}
        name="phone"
        label={strings.phone}
        placeholder="0812 3456 7890"
        hint={strings.phoneHint}
        error={send.error && format.error(send.error)}
        inputMode="tel"
        autoComplete="tel"
        validate={(typed) =>
          parseMobile(typed) !== null || strings.phoneInvalid
        }
        onChangeText={send.clearError}
        onSubmitEditing={() => submit()}
      />
    </Screen>
  );
}
