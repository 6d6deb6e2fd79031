import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../strings/common';
import { IconButton } from './IconButton';
import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';

interface SearchBoxProps extends Pick<TextFieldProps, 'error' | 'ref'> {
  /** Read aloud, and shown as the placeholder. */
  label: string;
  value: string;
  onChangeText: (typed: string) => void;
}

/** For a list that is on the phone. One that asks the server takes `SearchField`. */
export function SearchBox(field: SearchBoxProps) {
  const { clearSearch } = useStrings(commonStrings);
  return (
    <TextField
      {...field}
      hideLabel
      icon="search"
      autoCapitalize="none"
      returnKeyType="search"
      trailing={
        field.value ? (
          <IconButton
            icon="close"
            color="muted"
            label={clearSearch}
            onPress={() => field.onChangeText('')}
          />
        ) : null
      }
    />
  );
}
