import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import type { AmountBillEditor } from '../../hooks/editor/useAmountBillEditor';
import { useNextKeyProps } from '../../hooks/editor/useNextKeyProps';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FormAmountField } from '../common/FormAmountField';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function AmountCard({ editor }: { editor: AmountBillEditor }) {
  const { t } = useTranslation('editor');
  const { formatMoney } = useFormat();
  const nextKeyProps = useNextKeyProps();
  const { form, values, details } = editor;
  const { homeValue, homeCurrency } = details;
  const isCharged = homeValue?.conversion.source === 'chargedAmount';

  return (
    <Card style={styles.card}>
      {/* Save stays disabled without an amount, so an empty field or a "0" shows no error. */}
      <FormAmountField
        {...nextKeyProps}
        control={form.control}
        name="totalText"
        variant="display"
        label={t('details.amount')}
        currency={values.currency}
        allowEmpty
        allowZero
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
