import { useStrings } from '../../../hooks/useStrings';
import { productStrings } from '../../../strings/products';
import { EmptyState } from '../../common';

interface NoProductsProps {
  isFiltered: boolean;
}

export function NoProducts({ isFiltered }: NoProductsProps) {
  const strings = useStrings(productStrings);
  return isFiltered ? (
    <EmptyState
      icon="search"
      title={strings.noMatch}
      message={strings.noMatchHelp}
    />
  ) : (
    <EmptyState
      icon="store"
      title={strings.noProducts}
      message={strings.noProductsHelp}
    />
  );
}
