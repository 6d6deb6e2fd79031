import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { useLatest } from '../../../hooks/useLatest';
import { spacing } from '../../../theme';
import { Button, Text } from '../../common';

interface DayFieldProps {
  label: string;
  day: Date;
  latest: Date;
  onChange: (day: Date) => void;
}

/** Android's picker is a dialog that opens when mounted. Elsewhere it is a field in place. */
const OPENS_AS_DIALOG = Platform.OS === 'android';

export function DayField({ label, day, latest, onChange }: DayFieldProps) {
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  // The open picker goes back to `day` whenever it is given a new callback.
  const latestOnChange = useLatest(onChange);
  const close = useCallback(() => setIsOpen(false), []);
  const pick = useCallback(
    (_event: unknown, picked: Date) => {
      setIsOpen(false);
      latestOnChange.current(picked);
    },
    [latestOnChange]
  );
  return (
    <View style={styles.row}>
      <Text font="semibold">{label}</Text>
      {OPENS_AS_DIALOG && (
        <Button
          compact
          variant="secondary"
          icon="calendar"
          label={format.date(day)}
          accessibleName={`${label}: ${format.date(day)}`}
          onPress={() => setIsOpen(true)}
        />
      )}
      {(isOpen || !OPENS_AS_DIALOG) && (
        <DateTimePicker
          mode="date"
          value={day}
          maximumDate={latest}
          locale={format.language}
          themeVariant="dark"
          accessibilityLabel={label}
          onDismiss={close}
          onValueChange={pick}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
