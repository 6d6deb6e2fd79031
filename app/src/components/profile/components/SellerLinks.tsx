import type { Catalogue } from '@topup/contract';
import { Fragment } from 'react';
import { useStrings } from '../../../hooks/useStrings';
import { profileStrings } from '../../../strings/profile';
import { Card, Divider, ListRow, Notice, SectionTitle } from '../../common';
import { useSellerLinks } from '../hooks/useSellerLinks';

interface SellerLinksProps {
  catalogue: Catalogue;
}

export function SellerLinks({ catalogue }: SellerLinksProps) {
  const strings = useStrings(profileStrings);
  const { links, open, hasFailed } = useSellerLinks(catalogue);
  return (
    <>
      <SectionTitle title={catalogue.sellerName} />
      <Card flush>
        {links.map(({ label, url }, place) => (
          <Fragment key={place}>
            {place > 0 && <Divider />}
            <ListRow icon="globe" title={label} onPress={() => open(url)} />
          </Fragment>
        ))}
      </Card>
      {hasFailed && <Notice tone="failure" message={strings.linkFailed} />}
    </>
  );
}
