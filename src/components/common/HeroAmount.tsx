import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from './AppText';
import { Row } from './Row';

/** A large amount with its currency code, for a HeroHeader. */
export function HeroAmount({ amount, currency }: { amount: number; currency: string }) {
  const { formatAmount } = useFormat();
  return (
    <Row wrap style={styles.row}>
      <AppText
        variant="balance"
        color="onDark"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.amount}
      >
        {formatAmount(amount, currency)}
      </AppText>
      <AppText variant="total" color="highlight" maxFontSizeMultiplier={1.25}>
        {currency}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline', rowGap: 0 },
  amount: { flexShrink: 1 },
});
