import { StyleSheet } from 'react-native';
import { useHasPassed } from '../../../hooks/useServerTime';
import { useStrings } from '../../../hooks/useStrings';
import { authStrings } from '../../../strings/auth';
import { spacing } from '../../../theme';
import { Button, Countdown, ErrorNotice } from '../../common';
import { useLastSentCode, useSendCode } from '../hooks/useSendCode';

interface ResendCodeProps {
  phone: string;
  onSent: () => void;
}

export function ResendCode({ phone, onSent }: ResendCodeProps) {
  const strings = useStrings(authStrings);
  const canResendAt = useLastSentCode()?.canResendAt;
  const hasWaited = useHasPassed(canResendAt);
  const send = useSendCode();

  if (canResendAt && !hasWaited) {
    return (
      <Countdown
        until={canResendAt}
        phrase={strings.resendIn}
        size="small"
        color="muted"
        align="center"
        style={styles.wait}
      />
    );
  }
  return (
    <>
      <ErrorNotice error={send.error} />
      <Button
        compact
        variant="text"
        label={strings.resend}
        busy={send.isRunning}
        onPress={async () => (await send.run(phone)) && onSent()}
      />
    </>
  );
}

const styles = StyleSheet.create({ wait: { paddingVertical: spacing.md } });
