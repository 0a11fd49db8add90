import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import type { TextVariant } from '../../constants/typography';
import { useFontScale } from '../../hooks/useFontScale';
import { AppText } from '../common/AppText';

const MIN_TITLE_WIDTH = 100;

interface AmountColumnsProps {
  title: string;
  subtitle?: string;
  amount: string;
  amountNote?: string;
  amountColor?: ColorName;
  /** The variant of `title` and `amount`. */
  variant?: TextVariant;
}

/** A title with an amount at its end. The amount moves beneath it when the row is too narrow. */
export function AmountColumns({
  title,
  subtitle,
  amount,
  amountNote,
  amountColor,
  variant = 'bodyStrong',
}: AmountColumnsProps) {
  const fontScale = useFontScale();
  return (
    <View style={styles.row}>
      <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
        <AppText variant={variant} numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.amounts}>
        <AppText variant={variant} color={amountColor} align="right">
          {amount}
        </AppText>
        {!!amountNote && (
          <AppText variant="secondary" color="textSecondary" align="right">
            {amountNote}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
  titles: { flexGrow: 1, flexShrink: 1, alignSelf: 'center' },
  amounts: { flexShrink: 1, marginLeft: 'auto' },
});
