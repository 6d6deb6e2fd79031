import { announcementIn } from '@topup/contract';
import type { Catalogue } from '@topup/contract';
import { useFormat } from '../../../hooks/useFormat';
import { useIsFrozen } from '../../../hooks/useUser';
import { Notice, Text } from '../../common';

interface SellerNoticesProps {
  catalogue: Catalogue | undefined;
}

/** The seller's word to this user, and to all. */
export function SellerNotices({ catalogue }: SellerNoticesProps) {
  const format = useFormat();
  const isFrozen = useIsFrozen();
  const announcement = announcementIn(catalogue?.site, format.language);
  return (
    <>
      {isFrozen && (
        <Notice
          tone="failure"
          icon="lock"
          message={format.error({ code: 'account_frozen', details: {} })}
        >
          <Text selectable size="small" font="semibold">
            {catalogue?.supportContact}
          </Text>
        </Notice>
      )}
      {announcement !== '' && (
        <Notice title={catalogue?.sellerName} message={announcement} />
      )}
    </>
  );
}
