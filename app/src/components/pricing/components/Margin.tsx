import type { Rupiah } from '@topup/contract';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import { pricingStrings } from '../../../strings/pricing';
import { Badge } from '../../common';

interface MarginProps {
  cost: Rupiah;
  sellPrice: Rupiah;
}

export function Margin({ cost, sellPrice }: MarginProps) {
  const strings = useStrings(pricingStrings);
  const size = useFormat().rupiah(Math.abs(sellPrice - cost));
  if (sellPrice === cost) {
    return <Badge tone="secondary" icon="tag" label={strings.atCost} />;
  }
  return sellPrice > cost ? (
    <Badge tone="success" icon="arrowUp" label={strings.profit(size)} />
  ) : (
    <Badge tone="failure" icon="arrowDown" label={strings.loss(size)} />
  );
}
