import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme';
import { EmptyState } from './EmptyState';

function ErrorScreen({ onRetry }: { onRetry: () => void }) {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.page }}>
      <EmptyState
        icon="construct-outline"
        isUnavailable
        title="Something went wrong"
        message="Your tasks are still saved on this phone."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}

interface ErrorBoundaryProps {
  children: ReactNode;
  onError?: () => void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch() {
    this.props.onError?.();
  }

  override render() {
    return this.state.hasError ? (
      <ErrorScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
