import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { packageStrings } from '../../../strings/packages';
import { spacing } from '../../../theme';
import { Checkbox, Segmented } from '../../common';
import { CONTENTS, VALIDITIES } from '../utils/packageFilter';
import type { PackageFilter } from '../utils/packageFilter';

interface PackageControlsProps {
  filter: PackageFilter;
  onChange: (filter: PackageFilter) => void;
}

/** Nothing scrolls sideways, so every choice is in view, and so is what is set. */
export function PackageControls({ filter, onChange }: PackageControlsProps) {
  const strings = useStrings(packageStrings);
  return (
    <View style={styles.controls}>
      <Segmented
        label={strings.kind}
        options={[null, ...CONTENTS].map((value) => ({
          value,
          label: strings.contents[value ?? 'any'],
        }))}
        value={filter.contents}
        onChange={(contents) => onChange({ ...filter, contents })}
      />
      <Segmented
        label={strings.validFor}
        options={[null, ...VALIDITIES].map((value) => ({
          value,
          label: strings.validity[value ?? 'any'],
        }))}
        value={filter.validity}
        onChange={(validity) => onChange({ ...filter, validity })}
      />
      <Checkbox
        label={strings.cheapestMinuteFirst}
        checked={filter.order === 'pricePerMinute'}
        onChange={(isChecked) =>
          onChange({ ...filter, order: isChecked ? 'pricePerMinute' : 'price' })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, marginBottom: -spacing.xs },
});
