import { SEARCH_MAX_LENGTH, cleanPasted } from '@topup/contract';
import { useEffect, useState } from 'react';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../strings/common';
import { SearchBox } from './SearchBox';

interface SearchFieldProps {
  /** Read aloud, and shown as the placeholder. */
  label: string;
  /** Called once typing pauses. Keep its identity stable. */
  onSearch: (text: string) => void;
}

const TYPING_PAUSE_MS = 300;

/** Holds what is typed itself, so a keystroke re-renders no row. */
export function SearchField({ label, onSearch }: SearchFieldProps) {
  const strings = useStrings(commonStrings);
  const [typed, setTyped] = useState('');
  const text = cleanPasted(typed);
  const isTooLong = text.length > SEARCH_MAX_LENGTH;

  useEffect(() => {
    if (isTooLong) return;
    const timer = setTimeout(() => onSearch(text), text ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [text, isTooLong, onSearch]);

  return (
    <SearchBox
      label={label}
      value={typed}
      error={isTooLong ? strings.searchTooLong(SEARCH_MAX_LENGTH) : undefined}
      onChangeText={setTyped}
    />
  );
}
