import { useState } from 'react';
import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { colors, fonts, radii, sizes, spacing, typeScale } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** The label is then only read aloud, and shown as the placeholder. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  mono?: boolean;
  icon?: IconName;
  prefix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** Android would paint it solid behind white text. Its theme gives a see-through accent. */
const SELECTION_COLOR = Platform.OS === 'android' ? undefined : colors.accent;

export function TextField({
  label,
  hideLabel = false,
  hint,
  error,
  mono = false,
  icon,
  prefix,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text size="small" font="semibold" color="secondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="muted" size={20} />}
        {prefix && (
          <Text font="semibold" color="muted">
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={note}
          placeholder={hideLabel ? label : undefined}
          placeholderTextColor={colors.muted}
          selectionColor={SELECTION_COLOR}
          keyboardAppearance="dark"
          autoCorrect={false}
          maxFontSizeMultiplier={1.6}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            mono && styles.mono,
            input.multiline && styles.multiline,
            style,
          ]}
          {...input}
        />
        {trailing}
      </View>
      {note ? (
        <Text
          size="small"
          color={error ? 'failure' : 'muted'}
          role={error ? 'alert' : undefined}
          aria-live={error ? 'polite' : undefined}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.failure },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
  },
  mono: { fontFamily: fonts.mono, fontSize: typeScale.heading.fontSize },
  multiline: { minHeight: 2 * sizes.button, textAlignVertical: 'top' },
});
