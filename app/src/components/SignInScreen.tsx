import { parseMobile, toLocalDigits } from '@topup/contract';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useFormat } from '../hooks/useFormat';
import { usePreference } from '../hooks/usePreference';
import { useSessionStage } from '../hooks/useSessionStage';
import { useStrings } from '../hooks/useStrings';
import type { ScreenProps } from '../navigation/routes';
import { authStrings } from '../strings/auth';
import { Welcome, usePhoneAwaitingCode, useSendCode } from './auth';
import { Button, FormField, Notice, Screen } from './common';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const strings = useStrings(authStrings);
  const format = useFormat();
  const { lostTo } = useSessionStage();
  const [, chooseLanguage] = usePreference('chosenLanguage');
  const waitingPhone = usePhoneAwaitingCode();
  const { control, handleSubmit } = useForm({
    defaultValues: { phone: waitingPhone ?? '' },
  });
  const send = useSendCode();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (waitingPhone) navigation.navigate('Code', { phone: waitingPhone });
  }, [navigation, waitingPhone]);

  const openCode = handleSubmit(({ phone }) =>
    navigation.navigate('Code', { phone: toLocalDigits(phone) })
  );
  const submit = handleSubmit(async (typed) => {
    const phone = toLocalDigits(typed.phone);
    if (await send.run(phone)) navigation.navigate('Code', { phone });
    else setHasFailed(true);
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
        <>
          {send.mayHaveCode && (
            <Button
              compact
              variant="text"
              label={strings.haveCode}
              onPress={openCode}
            />
          )}
          <Button
            label={strings.sendCode}
            busy={send.isRunning}
            onPress={submit}
          />
        </>
      }
    >
      {/* A small phone has no room for both the welcome and bad news. */}
      {!lostTo && !hasFailed && <Welcome />}
      {lostTo === 'keychain' && <Notice message={strings.keychainFailed} />}
      {lostTo === 'server' && (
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
