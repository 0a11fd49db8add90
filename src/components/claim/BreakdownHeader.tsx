import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useBillFormat } from '../../hooks/claim/useBillFormat';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { usePayerCaption } from '../../hooks/claim/usePayerCaption';
import { AppText } from '../common/AppText';
import { HeroHeader } from '../common/HeroHeader';
import { BillMenu } from './BillMenu';

export function BreakdownHeader() {
  const { bill, billKey, title } = useBillScope();
  const { formatAmount, formatHomeEstimate } = useBillFormat();
  const payerCaption = usePayerCaption(billKey.tripId, bill);
  const homeEstimate = formatHomeEstimate(bill.total);
  return (
    <HeroHeader title={title} trailing={<BillMenu onDark />}>
      <AppText color="onDarkSecondary">{payerCaption}</AppText>
      <View accessible style={styles.total}>
        <AppText variant="balance" color="onDark" numberOfLines={1} adjustsFontSizeToFit>
          {formatAmount(bill.total)}
        </AppText>
        <AppText variant="total" color="highlight">
          {bill.currency}
        </AppText>
      </View>
      {homeEstimate !== undefined && (
        <AppText variant="secondary" color="onDarkSecondary">
          {homeEstimate}
        </AppText>
      )}
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
