import {
  SIGN_IN_CODE_LENGTH,
  parseDigitCode,
  toE164,
  withoutSeparators,
} from '@topup/contract';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { useStrings } from '../hooks/useStrings';
import type { ScreenProps } from '../navigation/routes';
import { authStrings } from '../strings/auth';
import { commonStrings } from '../strings/common';
import { spacing, typeScale } from '../theme';
import { ResendCode, SandboxCode, useVerifyCode } from './auth';
import { Button, FormField, Screen, Text } from './common';

const isCode = (typed: string) =>
  parseDigitCode(typed, SIGN_IN_CODE_LENGTH) !== null;

export function CodeScreen({ route }: ScreenProps<'Code'>) {
  const { phone } = route.params;
  const strings = useStrings(authStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const { control, handleSubmit, setValue, reset } = useForm({
    defaultValues: { code: '' },
  });
  const verify = useVerifyCode(phone);
  const submit = handleSubmit(({ code }) =>
    verify.run(withoutSeparators(code))
  );

  return (
    <Screen
      title={strings.codeTitle}
      footer={
        <Button
          label={common.continue}
          busy={verify.isRunning}
          onPress={submit}
        />
      }
    >
      <View style={styles.sentTo}>
        <Text color="secondary" align="center">
          {strings.codeSentTo}
        </Text>
        <Text size="heading" font="monoBold" align="center">
          {toE164(phone)}
        </Text>
      </View>
      <FormField
        mono
        autoFocus
        control={control}
        name="code"
        label={strings.code}
        hint={strings.keepCodeSecret}
        error={verify.error && format.error(verify.error)}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
        validate={(typed) => isCode(typed) || strings.codeInvalid}
        onChangeText={(typed) => {
          verify.clearError();
          if (isCode(typed)) void submit();
        }}
      />
      <SandboxCode
        onUse={(code) => {
          setValue('code', code);
          void submit();
        }}
      />
      <ResendCode
        phone={phone}
        onSent={() => {
          verify.clearError();
          reset();
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sentTo: { gap: spacing.xs, paddingVertical: spacing.sm },
  code: {
    textAlign: 'center',
    fontSize: typeScale.title.fontSize,
    letterSpacing: spacing.sm,
  },
});
