import type { RecentDestination } from '@topup/contract';
import { useStrings } from '../../../hooks/useStrings';
import { productStrings } from '../../../strings/products';
import { destinationWithZone } from '../../../utils/destinations';
import { Chip, ChipRow } from '../../common';

interface RecentDestinationsProps {
  recents: RecentDestination[];
  onChoose: (recent: RecentDestination) => void;
}

export function RecentDestinations({
  recents,
  onChoose,
}: RecentDestinationsProps) {
  const strings = useStrings(productStrings);
  if (recents.length === 0) return null;
  return (
    <ChipRow label={strings.recent}>
      {recents.map((recent) => (
        <Chip
          key={`${recent.productCode} ${destinationWithZone(recent)}`}
          icon="history"
          label={[destinationWithZone(recent), recent.customerName]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => onChoose(recent)}
        />
      ))}
    </ChipRow>
  );
}
