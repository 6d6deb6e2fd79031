import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextInput } from 'react-native';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../strings/common';
import { spacing } from '../../theme';
import { searchNames } from '../../utils/searchNames';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { RadioRow } from './RadioRow';
import { SearchBox } from './SearchBox';
import { Text } from './Text';

interface NameSearchDialogProps {
  title: string;
  names: string[];
  chosen: string | null | undefined;
  onChoose: (name: string) => void;
  onClose: () => void;
}

/** A cheap phone is slow to draw hundreds, and typing is quicker than scrolling past these. */
const MOST_ROWS = 40;

export function NameSearchDialog({
  title,
  names,
  chosen,
  onChoose,
  onClose,
}: NameSearchDialogProps) {
  const strings = useStrings(commonStrings);
  const field = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const found = searchNames(names, typed).sort();
  const unlisted = found.length - MOST_ROWS;
  return (
    <Dialog
      title={title}
      onClose={onClose}
      onShow={() => field.current?.focus()}
      actions={
        <Button
          compact
          variant="secondary"
          label={strings.close}
          onPress={onClose}
        />
      }
    >
      <SearchBox
        ref={field}
        label={strings.searchByName}
        value={typed}
        onChangeText={setTyped}
      />
      <View role="radiogroup" aria-label={title} style={styles.rows}>
        {found.slice(0, MOST_ROWS).map((name) => (
          <RadioRow
            key={name}
            title={name}
            isChosen={name === chosen}
            onPress={() => {
              onClose();
              onChoose(name);
            }}
          />
        ))}
      </View>
      {(unlisted > 0 || found.length === 0) && (
        <Text size="small" color="secondary" align="center" aria-live="polite">
          {unlisted > 0 ? strings.typeForMore(unlisted) : strings.noSuchName}
        </Text>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg },
});
