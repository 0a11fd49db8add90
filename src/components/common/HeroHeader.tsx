import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/layout';
import { FocusedStatusBar } from './FocusedStatusBar';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';
import { HeroBackground } from './HeroBackground';

/** With large text, the header scrolls within this share of the window's height. */
const MAX_HEIGHT_RATIO = 0.6;

interface HeroHeaderProps extends HeaderBarProps {
  /** Content beneath the bar, in the `onDark` and `onDarkSecondary` colours. */
  children?: ReactNode;
}

export function HeroHeader({ children, ...barProps }: HeroHeaderProps) {
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  const hasBar = barProps.backButton !== 'none' || !!barProps.title || !!barProps.trailing;
  return (
    <View style={{ paddingTop: insets.top + (hasBar ? 0 : spacing.md), maxHeight }}>
      <FocusedStatusBar onDark />
      <HeroBackground />
      {hasBar && (
        <View style={styles.bar}>
          <HeaderBar {...barProps} onDark />
        </View>
      )}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        scrollsToTop={false}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingRight: spacing.lg, paddingBottom: spacing.sm },
  scrollView: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
});
