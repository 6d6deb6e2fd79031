import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../../theme';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  /** The system's back gesture. A tap on the scrim does nothing, so typing is never lost. */
  onClose: () => void;
  /** Focus a field here: inside a dialog, `autoFocus` raises no keyboard on Android. */
  onShow?: () => void;
  visible?: boolean;
  /** Its request is under way and can't be called back, so the back gesture waits. */
  isBusy?: boolean;
  children?: ReactNode;
  /** Buttons, which stay in view while the rest scrolls. */
  actions?: ReactNode;
}

export function Dialog({
  title,
  message,
  onClose,
  onShow,
  visible = true,
  isBusy = false,
  children,
  actions,
}: DialogProps) {
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  const margins = {
    marginTop: top + spacing.lg,
    marginBottom: bottom + spacing.lg,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => isBusy || onClose()}
      onShow={onShow}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.dialog, margins]}>
          <ScrollView
            persistentScrollbar
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text role="heading" size="heading" font="bold" align="center">
              {title}
            </Text>
            {message ? (
              <Text color="secondary" align="center">
                {message}
              </Text>
            ) : null}
            {children}
          </ScrollView>
          {actions ? <View style={styles.actions}>{actions}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: sizes.dialog,
    flexShrink: 1,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  content: { padding: spacing.xl, gap: spacing.md },
  actions: { padding: spacing.xl, paddingTop: 0, gap: spacing.sm },
});
