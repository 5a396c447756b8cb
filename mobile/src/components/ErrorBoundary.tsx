import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, ScrollScreen } from './ui';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: unknown) => void;
  /** Replaces the Restart screen; null shows nothing. */
  fallback?: ReactNode;
}

/** Replaces its children after a render error. Restart mounts them again from their initial state. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    if (this.props.fallback !== undefined) return this.props.fallback;
    return (
      <ScrollScreen footer={<Button label="Restart" onPress={() => this.setState({ hasError: false })} />}>
        <View style={styles.content}>
          <EmptyState
            icon="construct-outline"
            title="Something went wrong"
            message="If you're driving, pull in safely before you restart. Your saved routes and history are still here."
          />
        </View>
      </ScrollScreen>
    );
  }
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
