import { Component } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useCrashRecovery } from '../../hooks/useCrashRecovery';
import { useStrings } from '../../hooks/useStrings';
import { crashStrings } from '../../strings/crash';
import { spacing } from '../../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface CrashedProps {
  error: unknown;
  onReopen: () => void;
}

// The navigator may be what failed, so this uses nothing of it.
function Crashed({ error, onReopen }: CrashedProps) {
  const strings = useStrings(crashStrings);
  const reopen = useCrashRecovery(error, onReopen);
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState
        icon="warning"
        tone="failure"
        title={strings.title}
        message={strings.help}
      >
        <Button icon="refresh" label={strings.reopen} onPress={reopen} />
      </EmptyState>
    </ScrollView>
  );
}

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  crash: { error: unknown } | null;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { crash: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { crash: { error } };
  }

  override render() {
    const { crash } = this.state;
    return crash ? (
      <Crashed
        error={crash.error}
        onReopen={() => this.setState({ crash: null })}
      />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
