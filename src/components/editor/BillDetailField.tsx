import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import type { BillDetailsState } from '../../hooks/editor/useBillDetails';
import { useFormat } from '../../hooks/useFormat';
import { SelectField } from '../common/SelectField';

interface BillDetailFieldProps {
  details: BillDetailsState;
  field: 'date' | 'currency' | 'payer';
  variant: 'stacked' | 'row';
  style?: StyleProp<ViewStyle>;
}

/** Shows one detail of a bill, and opens its picker in BillDetailSheets. */
export function BillDetailField({ details, field, variant, style }: BillDetailFieldProps) {
  const { t } = useTranslation(['editor', 'common']);
  const { formatDay } = useFormat();
  const { values, payer, ownMemberId } = details;
  const valueTexts = {
    date: formatDay(values.date),
    currency: values.currency,
    payer: payer?.id === ownMemberId ? t('common:you') : (payer?.name ?? t('details.noPayer')),
  };
  return (
    <SelectField
      variant={variant}
      label={t(`details.${field}`)}
      value={valueTexts[field]}
      onPress={() => details.openSheet(field)}
      style={style}
    />
  );
}
