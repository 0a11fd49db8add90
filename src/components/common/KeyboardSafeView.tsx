import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

interface KeyboardSafeViewProps {
  /** Bottom padding of `children` that the keyboard may cover: their safe area inset. */
  bottomInset: number;
  children: ReactNode;
}

/**
 * Must start at the top of the window. `padding` is right on both platforms: an edge-to-edge
 * Android window is not resized for the keyboard, and a window that is resized has no overlap.
 */
export function KeyboardSafeView({ bottomInset, children }: KeyboardSafeViewProps) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.container}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
});
