import { View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { packageStrings } from '../../../strings/packages';
import { Chip, ChipRow } from '../../common';
import { CONTENTS, ORDERS, VALIDITIES } from '../utils/packageFilter';
import type { PackageFilter } from '../utils/packageFilter';

interface PackageControlsProps {
  filter: PackageFilter;
  onChange: (filter: PackageFilter) => void;
}

/** Pressing a chosen filter again clears it. */
export function PackageControls({ filter, onChange }: PackageControlsProps) {
  const strings = useStrings(packageStrings);
  return (
    <View>
      <ChipRow label={strings.filters}>
        {CONTENTS.map((contents) => (
          <Chip
            key={contents}
            label={strings.contents[contents]}
            selected={filter.contents === contents}
            onPress={() =>
              onChange({
                ...filter,
                contents: filter.contents === contents ? null : contents,
              })
            }
          />
        ))}
        {VALIDITIES.map((validity) => (
          <Chip
            key={validity}
            icon="calendar"
            label={strings.validity[validity]}
            selected={filter.validity === validity}
            onPress={() =>
              onChange({
                ...filter,
                validity: filter.validity === validity ? null : validity,
              })
            }
          />
        ))}
      </ChipRow>
      <ChipRow label={strings.sortBy}>
        {ORDERS.map((order) => (
          <Chip
            key={order}
            icon="sort"
            label={strings.order[order]}
            selected={filter.order === order}
            onPress={() => onChange({ ...filter, order })}
          />
        ))}
      </ChipRow>
    </View>
  );
}
