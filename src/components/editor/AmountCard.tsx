import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import type { AmountBillEditor } from '../../hooks/editor/useAmountBillEditor';
import { useNextKeyProps } from '../../hooks/editor/useNextKeyProps';
import { useTotalInput } from '../../hooks/editor/useTotalInput';
import { useFormat } from '../../hooks/useFormat';
import { AmountField } from '../common/AmountField';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function AmountCard({ editor }: { editor: AmountBillEditor }) {
  const { t } = useTranslation('editor');
  const { formatAmount, formatMoney } = useFormat();
  const nextKeyProps = useNextKeyProps();
  const { form, values, details } = editor;
  const { homeValue, homeCurrency } = details;
  const isCharged = homeValue?.conversion.source === 'chargedAmount';
  const { inputProps } = useTotalInput(
    { control: form.control, name: 'totalText' },
    values.currency,
    details.total === 0 ? '' : formatAmount(details.total, values.currency),
  );

  return (
    <Card style={styles.card}>
      <AmountField
        {...nextKeyProps}
        {...inputProps}
        variant="display"
        label={t('details.amount')}
        autoFocus={values.totalText === ''}
        onSubmitEditing={() => form.setFocus('merchant')}
        trailing={
          <Button
            label={values.currency}
            aria-label={t('details.currencyValue', { currency: values.currency })}
            trailingIcon={ChevronDown}
            variant="tint"
            size="small"
            onPress={() => details.openSheet('currency')}
          />
        }
      />
      {homeValue && (
        <Touchable
          accessibilityHint={t(isCharged ? 'cardCharge.change' : 'cardCharge.enter')}
          onPress={() => details.openSheet('cardCharge')}
          style={styles.homeValue}
        >
          <AppText variant="secondary" color="textSecondary" style={styles.homeValueText}>
            {t(isCharged ? 'rate.chargedValue' : 'rate.convertedValue', {
              amount: formatMoney(homeValue.amount, homeCurrency),
            })}
          </AppText>
          <Icon icon={Pencil} color="accentText" size={13} />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.lg },
  homeValue: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -6,
    marginBottom: -spacing.cardGap,
  },
  homeValueText: { flexShrink: 1 },
});
