import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toRateString } from '../../../domain/rates/conversion';
import { spacing } from '../../constants/layout';
import type { BillDetailsState } from '../../hooks/editor/useBillDetails';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

/** The total of a foreign bill in the home currency, with the rate that it comes from. */
export function HomeValueCard({ details }: { details: BillDetailsState }) {
  const { t } = useTranslation('editor');
  const { formatMoney, formatDecimal } = useFormat();
  const { homeValue, homeCurrency, values } = details;
  if (!homeValue) {
    return null;
  }
  const isCharged = homeValue.conversion.source === 'chargedAmount';
  const amount = formatMoney(homeValue.amount, homeCurrency);
  const rate = formatDecimal(toRateString(homeValue.conversion));
  const rateParams = { currency: values.currency, rate, homeCurrency };

  return (
    <Card padding="horizontal" style={styles.card}>
      <ListRow
        leading={<IconTile icon={isCharged ? CreditCard : Landmark} tone="info" size={40} />}
        title={t(isCharged ? 'rate.chargedValue' : 'rate.convertedValue', { amount })}
        subtitle={t(isCharged ? 'rate.cardRate' : 'rate.bankRate', rateParams)}
      />
      <Divider />
      <Button
        label={t(isCharged ? 'cardCharge.change' : 'cardCharge.enter')}
        variant="text"
        size="small"
        onPress={() => details.openSheet('cardCharge')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.cardGap, paddingTop: spacing.xs },
});
