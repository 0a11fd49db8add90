import { useTranslation } from 'react-i18next';
import { BillFormFallback } from '../../components/editor/BillFormFallback';
import { ReceiptBillForm } from '../../components/editor/ReceiptBillForm';
import { createReceiptBillValues } from '../../forms/createReceiptBillValues';
import { receiptBillValuesSchema } from '../../forms/receiptBillForm';
import { useOpenedBill } from '../../hooks/editor/useOpenedBill';
import type { RootScreenProps } from '../../types/navigation';

export function BillEditorScreen({ route }: RootScreenProps<'BillEditor'>) {
  const { t } = useTranslation('editor');
  const result = useOpenedBill(route.params, receiptBillValuesSchema, createReceiptBillValues);
  if (result.status !== 'ready') {
    const title = t(route.params.scanId ? 'titles.scanned' : 'titles.edit');
    return <BillFormFallback title={title} result={result} />;
  }
  return <ReceiptBillForm key={result.formKey} bill={result.bill} />;
}
