import { toE164, withoutSeparators } from '@topup/contract';
import { use } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { useStrings } from '../hooks/useStrings';
import type { ScreenProps } from '../navigation/routes';
import { authStrings } from '../strings/auth';
import { commonStrings } from '../strings/common';
import { spacing } from '../theme';
import { CodeField, ResendCode, isCode, useVerifyCode } from './auth';
import { Button, Screen, ScreenAids, Text } from './common';

export function CodeScreen({ route }: ScreenProps<'Code'>) {
  const { phone } = route.params;
  const strings = useStrings(authStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const { CodeAid } = use(ScreenAids);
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
      <CodeField
        control={control}
        name="code"
        error={verify.error && format.error(verify.error)}
        onChangeText={(typed) => {
          verify.clearError();
          if (isCode(typed)) void submit();
        }}
      />
      {CodeAid && (
        <CodeAid
          onUse={(code) => {
            setValue('code', code);
            void submit();
          }}
        />
      )}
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
});
