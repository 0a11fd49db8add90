import { useTranslation } from 'react-i18next';
import { AmountBillForm } from '../../components/editor/AmountBillForm';
import { BillFormFallback } from '../../components/editor/BillFormFallback';
import { amountBillValuesSchema, createAmountBillValues } from '../../forms/amountBillForm';
import { useOpenedBill } from '../../hooks/editor/useOpenedBill';
import type { RootScreenProps } from '../../types/navigation';

export function AmountBillScreen({ route }: RootScreenProps<'AmountBill'>) {
  const { t } = useTranslation('editor');
  const result = useOpenedBill(route.params, amountBillValuesSchema, createAmountBillValues);
  if (result.status !== 'ready') {
    return <BillFormFallback title={t('titles.amount')} result={result} />;
  }
  return <AmountBillForm key={result.formKey} bill={result.bill} />;
}
