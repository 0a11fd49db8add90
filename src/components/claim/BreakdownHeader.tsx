import { View } from 'react-native';
import { useBillFormat } from '../../hooks/claim/useBillFormat';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { usePayerCaption } from '../../hooks/claim/usePayerCaption';
import { AppText } from '../common/AppText';
import { HeroAmount } from '../common/HeroAmount';
import { HeroHeader } from '../common/HeroHeader';
import { BillMenu } from './BillMenu';

export function BreakdownHeader() {
  const { bill, billKey, title } = useBillScope();
  const { formatHomeEstimate } = useBillFormat();
  const payerCaption = usePayerCaption(billKey.tripId, bill);
  const homeEstimate = formatHomeEstimate(bill.total);
  return (
    <HeroHeader title={title} trailing={<BillMenu onDark />}>
      <AppText color="onDarkSecondary">{payerCaption}</AppText>
      <View accessible>
        <HeroAmount amount={bill.total} currency={bill.currency} />
      </View>
      {homeEstimate !== undefined && (
        <AppText variant="secondary" color="onDarkSecondary">
          {homeEstimate}
        </AppText>
      )}
    </HeroHeader>
  );
}
