import { type StyleProp, View, type ViewStyle } from 'react-native';
import { isSameText } from '../../utils/isSameText';
import { AppText } from './AppText';

interface LineTextProps {
  /** The text as printed on the receipt. */
  original: string;
  translation?: string | null;
  /** The variant of the upper text. */
  variant?: 'body' | 'bodyStrong';
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
}

/** Shows the translation above the original, or one text if they differ only in case or spacing. */
export function LineText({
  original,
  translation,
  variant = 'bodyStrong',
  numberOfLines,
  style,
}: LineTextProps) {
  const primaryText = translation?.trim() || original;
  return (
    <View style={style}>
      <AppText variant={variant} numberOfLines={numberOfLines}>
        {primaryText}
      </AppText>
      {!isSameText(primaryText, original) && (
        <AppText variant="secondary" color="textSecondary" numberOfLines={numberOfLines}>
          {original}
        </AppText>
      )}
    </View>
  );
}
