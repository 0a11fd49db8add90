import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/layout';
import { FocusedStatusBar } from './FocusedStatusBar';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';
import { HeroBackground } from './HeroBackground';

interface HeroHeaderProps extends HeaderBarProps {
  /** Content beneath the bar, in the `onDark` and `onDarkSecondary` colours. */
  children?: ReactNode;
}

export function HeroHeader({ children, ...barProps }: HeroHeaderProps) {
  const insets = useSafeAreaInsets();
  const hasBar = barProps.backButton !== 'none' || !!barProps.title || !!barProps.trailing;
  return (
    <View style={{ paddingTop: insets.top + (hasBar ? 0 : spacing.md) }}>
      <FocusedStatusBar onDark />
      <HeroBackground />
      {hasBar && (
        <View style={styles.bar}>
          <HeaderBar {...barProps} onDark />
        </View>
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingRight: spacing.lg, paddingBottom: spacing.sm },
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
});
