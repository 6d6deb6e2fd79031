import { useStrings } from '../../../hooks/useStrings';
import { packageStrings } from '../../../strings/packages';
import { Button, EmptyState } from '../../common';

interface NoMatchingPackageProps {
  onClear: () => void;
}

export function NoMatchingPackage({ onClear }: NoMatchingPackageProps) {
  const strings = useStrings(packageStrings);
  return (
    <EmptyState
      icon="filter"
      title={strings.noMatch}
      message={strings.noMatchHelp}
    >
      <Button
        compact
        variant="secondary"
        label={strings.clearFilters}
        onPress={onClear}
      />
    </EmptyState>
  );
}
