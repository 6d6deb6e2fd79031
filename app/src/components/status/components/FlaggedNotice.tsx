import type { Transaction } from '@topup/contract';
import { useCatalogue } from '../../../hooks/useCatalogue';
import { useStrings } from '../../../hooks/useStrings';
import { orderStrings } from '../../../strings/orders';
import { Notice, Text } from '../../common';

interface FlaggedNoticeProps {
  transaction: Transaction;
}

export function FlaggedNotice({
  transaction: { status, reference },
}: FlaggedNoticeProps) {
  const strings = useStrings(orderStrings);
  const support = useCatalogue().data?.supportContact;
  const [title, help] =
    status === 'pending'
      ? [strings.flaggedTitle, strings.flaggedHelp]
      : [strings.codeLateTitle, strings.codeLateHelp];
  return (
    <Notice tone="pending" title={title} message={help(reference)}>
      {support ? (
        <Text selectable size="small" font="semibold">
          {strings.contact(support)}
        </Text>
      ) : null}
    </Notice>
  );
}
