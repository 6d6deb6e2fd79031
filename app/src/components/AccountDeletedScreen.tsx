import { useFarewell } from '../hooks/useFarewell';
import { useFormat } from '../hooks/useFormat';
import { useStrings } from '../hooks/useStrings';
import { commonStrings } from '../strings/common';
import { deletionStrings } from '../strings/deletion';
import { profileStrings } from '../strings/profile';
import {
  BigAmount,
  Button,
  Card,
  CopyButton,
  EmptyState,
  Notice,
  Screen,
  Text,
} from './common';
import { SupportContact } from './profile';

export function AccountDeletedScreen() {
  const strings = useStrings(deletionStrings);
  const common = useStrings(commonStrings);
  const title = useStrings(profileStrings).deleteAccount;
  const format = useFormat();
  const { farewell, dismiss } = useFarewell();
  if (!farewell) return null;

  const { isConfirmed, balance, payoutReference, supportContact } = farewell;
  const outcome = isConfirmed
    ? ({
        icon: 'checkCircle',
        tone: 'success',
        title: strings.deleted,
        message: strings.deletedHelp,
      } as const)
    : ({
        icon: 'help',
        tone: 'pending',
        title: strings.probablyDeleted,
        message: strings.probablyDeletedHelp,
      } as const);
  // The smaller one leaves the payout in view on a short screen.
  const Outcome = balance > 0 ? Notice : EmptyState;
  return (
    <Screen
      title={title}
      footer={<Button label={common.done} onPress={dismiss} />}
    >
      <Outcome {...outcome} />
      {balance > 0 && (
        <Card>
          <Text size="small" color="muted" align="center">
            {strings.claim}
          </Text>
          <BigAmount amount={balance} />
          {payoutReference && (
            <>
              <Text size="title" font="monoBold" align="center">
                {payoutReference}
              </Text>
              <CopyButton text={payoutReference} what={strings.reference} />
            </>
          )}
          <Text size="small" font="semibold" align="center">
            {farewell.payoutDueAt
              ? strings.paidBy(format.date(farewell.payoutDueAt))
              : strings.paidWithin}
          </Text>
          <Text size="small" color="secondary" align="center">
            {payoutReference
              ? strings.claimHelp
              : strings.claimWithoutReference}
          </Text>
        </Card>
      )}
      <SupportContact contact={supportContact} />
    </Screen>
  );
}
