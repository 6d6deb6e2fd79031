import { useController } from 'react-hook-form';
import type {
  Control,
  FieldPathByValue,
  FieldValues,
  Validate,
} from 'react-hook-form';
import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';

export interface FormFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'value' | 'ref'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Gives true, or the message to show. */
  validate?: Validate<string, Values>;
}

export function FormField<Values extends FieldValues>({
  control,
  name,
  validate,
  error,
  onChangeText,
  ...rest
}: FormFieldProps<Values>) {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate },
  });
  return (
    <TextField
      {...rest}
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message ?? error}
      onBlur={field.onBlur}
      onChangeText={(typed) => {
        field.onChange(typed);
        onChangeText?.(typed);
      }}
    />
  );
}
