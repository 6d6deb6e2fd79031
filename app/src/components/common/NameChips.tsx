import { useState } from 'react';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../strings/common';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { NameSearchDialog } from './NameSearchDialog';

interface NameChipsProps {
  /** Read aloud, and the title of the search. */
  label: string;
  names: string[];
  chosen: string | null | undefined;
  onChoose: (name: string) => void;
  /** False scrolls them in one line. */
  wrap?: boolean;
}

/** More would push the products off a small screen. */
const MOST_CHIPS = 8;
const CHIPS_BESIDE_SEARCH = 3;

/** One choice among names. Of a long list it shows the chosen one, a few others, and a search. */
export function NameChips({
  label,
  names,
  chosen,
  onChoose,
  wrap = true,
}: NameChipsProps) {
  const { searchAll } = useStrings(commonStrings);
  const [isSearching, setIsSearching] = useState(false);
  const isLong = names.length > MOST_CHIPS;
  const first = isLong ? names.slice(0, CHIPS_BESIDE_SEARCH) : names;
  const isHidden = chosen && names.indexOf(chosen) >= first.length;
  const shown = isHidden ? [...first.slice(0, -1), chosen] : first;
  return (
    <>
      <ChipRow label={label} wrap={wrap}>
        {shown.map((name) => (
          <Chip
            key={name}
            label={name}
            selected={name === chosen}
            onPress={() => onChoose(name)}
          />
        ))}
        {isLong && (
          <Chip
            icon="search"
            label={searchAll(names.length)}
            onPress={() => setIsSearching(true)}
          />
        )}
      </ChipRow>
      {isSearching && (
        <NameSearchDialog
          title={label}
          names={names}
          chosen={chosen}
          onChoose={onChoose}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}
