import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { placedOrderRoute } from '../../../navigation/placedOrderRoute';
import type { Attempt } from '../../../stores/attempts';
import { orderStrings } from '../../../strings/orders';
import { Button, Notice } from '../../common';
import { useUnseenAttempts } from '../hooks/useUnseenAttempts';

function AttemptNotice({ attempt }: { attempt: Attempt }) {
  const navigation = useNavigation();
  const strings = useStrings(orderStrings);
  const format = useFormat();
  const { dismiss } = useUnseenAttempts();
  const { key, summary } = attempt;

  if (attempt.state === 'sending') {
    return <Notice icon="clock" title={strings.sending} message={summary} />;
  }
  if (attempt.state === 'checking') {
    return (
      <Notice
        tone="pending"
        icon="clock"
        title={strings.checking}
        message={`${summary}\n${strings.checkingHelp}`}
      />
    );
  }
  if (attempt.state === 'placed') {
    return (
      <Notice title={strings.placed} message={summary}>
        <Button
          compact
          label={strings.seeOrder}
          onPress={() => {
            navigation.navigate(placedOrderRoute(attempt));
            dismiss(key);
          }}
        />
      </Notice>
    );
  }
  return (
    <Notice
      tone="failure"
      title={
        attempt.state === 'refused'
          ? format.error(attempt.error)
          : strings.notCharged
      }
      message={summary}
    >
      <Button
        compact
        variant="secondary"
        label={strings.dismiss}
        onPress={() => dismiss(key)}
      />
    </Notice>
  );
}

/** Orders whose end the user has not seen, having left Confirm or closed the app. */
export function AttemptNotices() {
  return useUnseenAttempts().attempts.map((attempt) => (
    <AttemptNotice key={attempt.key} attempt={attempt} />
  ));
}
