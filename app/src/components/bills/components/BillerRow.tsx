import { memo } from 'react';
import { Card, ListRow } from '../../common';
import type { IconName } from '../../common';
import { useUnavailability } from '../../products';
import type { ProductRowProps } from '../../products';

const KIND_ICONS: Record<string, IconName> = {
  'PLN': 'bolt',
  'BPJS': 'heart',
  'PDAM': 'drop',
  'Telkom': 'wifi',
  'Postpaid mobile': 'phone',
  'Multifinance': 'bank',
};

export const BillerRow = memo(function BillerChoice({
  product,
  onPress,
}: ProductRowProps) {
  const unavailability = useUnavailability(product);
  return (
    <Card flush>
      <ListRow
        icon={KIND_ICONS[product.operator ?? ''] ?? 'bill'}
        title={product.name}
        subtitle={unavailability ?? product.description}
        disabled={unavailability !== null}
        onPress={() => onPress(product)}
      />
    </Card>
  );
});
