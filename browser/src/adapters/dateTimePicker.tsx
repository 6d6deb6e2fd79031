import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

interface DateTimePickerProps {
  value: Date;
  maximumDate?: Date;
  accessibilityLabel?: string;
  onValueChange: (event: unknown, date: Date) => void;
}

const asInputValue = (day: Date) => lightFormat(day, 'yyyy-MM-dd');

export default function DateTimePicker({
  value,
  maximumDate,
  accessibilityLabel,
  onValueChange,
}: DateTimePickerProps) {
  return (
    <input
      type="date"
      className="date-field"
      aria-label={accessibilityLabel}
      // Uncontrolled, because a half-typed date has no value to hold.
      defaultValue={asInputValue(value)}
      max={maximumDate && asInputValue(maximumDate)}
      onChange={(event) => {
        if (event.target.value)
          onValueChange(event, parseISO(event.target.value));
      }}
    />
  );
}
