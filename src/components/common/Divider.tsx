import { type StyleProp, View, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';

export function Divider({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return <View style={[styles.line, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.border, opacity: 0.7 },
}));
