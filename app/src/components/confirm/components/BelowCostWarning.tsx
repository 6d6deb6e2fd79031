import type { Quote } from '../../../hooks/useShop';
import { useStrings } from '../../../hooks/useStrings';
import { pricingStrings } from '../../../strings/pricing';
import { Notice } from '../../common';

interface BelowCostWarningProps {
  quote: Quote;
}

export function BelowCostWarning({ quote }: BelowCostWarningProps) {
  const strings = useStrings(pricingStrings);
  if (!quote.isUnprofitable) return null;
  const message = quote.areCostsHidden
    ? strings.checkPrice
    : strings.unprofitable(quote.write(quote.sellPrice));
  return <Notice tone="pending" icon="tag" message={message} />;
}
