import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <View style={styles.container}>
      <EmptyState
        icon="alert-outline"
        title="Something went wrong"
        detail="What you had already saved is safe."
      >
        <Button compact icon="refresh" label="Reload the app" onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, justifyContent: 'center' } });
