import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

/** Returns the options of every stack. Screens draw their own headers. */
export function useStackOptions(): NativeStackNavigationOptions {
  const isMotionReduced = useReducedMotion();
  return { headerShown: false, animation: isMotionReduced ? 'fade' : 'default' };
}
