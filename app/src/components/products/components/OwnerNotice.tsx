import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { productStrings } from '../../../strings/products';
import { tariffAndPower } from '../../../utils/destinations';
import { Notice } from '../../common';
import type { Owner } from '../hooks/useOwner';

interface OwnerNoticeProps {
  owner: Owner;
}

export function OwnerNotice({ owner }: OwnerNoticeProps) {
  const strings = useStrings(productStrings);
  const format = useFormat();
  switch (owner.state) {
    case 'notAsked':
      return null;
    case 'checking':
      return (
        <Notice
          tone="secondary"
          icon="search"
          message={strings.checkingOwner}
        />
      );
    case 'slow':
      return <Notice tone="pending" icon="clock" message={strings.ownerSlow} />;
    case 'found':
      return (
        <Notice
          tone="success"
          icon="user"
          title={owner.customerName}
          message={tariffAndPower(owner)}
        />
      );
    case 'unknown':
      return (
        <Notice
          tone="failure"
          message={format.error({ code: 'customer_unknown', details: {} })}
        />
      );
    case 'unavailable':
      return <Notice tone="pending" message={strings.ownerUnavailable} />;
  }
}
