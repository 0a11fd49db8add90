import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Screens in tabs and stacks stay mounted, so only the focused one may set the status bar. */
export function FocusedStatusBar({ onDark }: { onDark: boolean }) {
  const isFocused = useIsFocused();
  return isFocused ? <StatusBar barStyle={onDark ? 'light-content' : 'dark-content'} /> : null;
}
