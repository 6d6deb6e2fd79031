import type { RecentDestination } from '@topup/contract';
import { useCustomerName } from '../../../hooks/useShop';
import { useStrings } from '../../../hooks/useStrings';
import { productStrings } from '../../../strings/products';
import { destinationWithZone } from '../../../utils/destinations';
import { Chip, ChipRow } from '../../common';

interface RecentDestinationsProps {
  recents: RecentDestination[];
  onChoose: (recent: RecentDestination) => void;
}

function RecentChip({
  recent,
  onChoose,
}: { recent: RecentDestination } & Pick<RecentDestinationsProps, 'onChoose'>) {
  const name = useCustomerName(recent.destination) ?? recent.customerName;
  return (
    <Chip
      icon="history"
      label={[destinationWithZone(recent), name].filter(Boolean).join(' · ')}
      onPress={() => onChoose(recent)}
    />
  );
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
        <RecentChip
          key={`${recent.productCode} ${destinationWithZone(recent)}`}
          recent={recent}
          onChoose={onChoose}
        />
      ))}
    </ChipRow>
  );
}
