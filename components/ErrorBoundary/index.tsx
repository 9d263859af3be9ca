import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/ErrorState';
import type { ThemeColors } from '@/constants/colors';
import { useThemedStyles } from '@/hooks/useThemedStyles';

type ErrorBoundaryProps = {
  /** Receives the render error, for crash reporting. */
  onError: (error: Error) => void;
  children: ReactNode;
};

/** Replaces a tree that threw while rendering with a screen whose Retry mounts it again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}

function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.screen}>
      <ErrorState
        title="Something went wrong"
        message="Highbeam hit a problem and couldn't show this screen."
        onRetry={onRetry}
      />
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
  });
