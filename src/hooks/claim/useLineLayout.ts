import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Line } from '../../../domain/documents/bill';
import { getLineLayout, type LineLayout } from './lineLayout';
import { useBillFormat } from './useBillFormat';

export function useLineLayout({ qty, amount }: Line): LineLayout {
  const { t } = useTranslation('claim');
  const { formatAmount } = useBillFormat();
  const windowDimensions = useWindowDimensions();
  return getLineLayout(
    { qty, amountText: formatAmount(amount), splitLabel: t('split.splitOne') },
    windowDimensions,
  );
}
