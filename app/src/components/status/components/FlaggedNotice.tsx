import { useCatalogue } from '../../../hooks/useCatalogue';
import { useStrings } from '../../../hooks/useStrings';
import { orderStrings } from '../../../strings/orders';
import { Notice, Text } from '../../common';

interface FlaggedNoticeProps {
  reference: string;
}

export function FlaggedNotice({ reference }: FlaggedNoticeProps) {
  const strings = useStrings(orderStrings);
  const support = useCatalogue().data?.supportContact;
  return (
    <Notice
      tone="pending"
      title={strings.flaggedTitle}
      message={strings.flaggedHelp(reference)}
    >
      {support ? (
        <Text selectable size="small" font="semibold">
          {strings.contact(support)}
        </Text>
      ) : null}
    </Notice>
  );
}
