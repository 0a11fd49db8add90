import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps {
  label: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose(): void;
  children: ReactNode;
}

/**
 * Covers the window. On iOS a Modal is a view controller, and UIKit refuses to present another
 * one, or a native picker, while it is presented or dismissing. FullWindowOverlay is a plain
 * view, so overlays can follow or cover each other in any order.
 */
export function Overlay({ label, onRequestClose, children }: OverlayProps) {
  const content = (
    // A flattened view would not receive the escape gesture.
    <GestureHandlerRootView
      collapsable={false}
      onAccessibilityEscape={onRequestClose}
      style={styles.fill}
    >
      {children}
    </GestureHandlerRootView>
  );

  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{content}</FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
