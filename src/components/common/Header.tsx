import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { FocusedStatusBar } from './FocusedStatusBar';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';

interface HeaderProps extends HeaderBarProps {
  /** For a Screen whose background is `header`. */
  onDark?: boolean;
  /** Full-width content beneath the title. */
  children?: ReactNode;
}

export function Header({ onDark = false, children, ...barProps }: HeaderProps) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: insets.top, backgroundColor: onDark ? colors.header : colors.card }}>
      <FocusedStatusBar onDark={onDark || isDark} />
      <HeaderBar {...barProps} onDark={onDark} />
      {children}
    </View>
  );
}
