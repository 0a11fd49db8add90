import { useTranslation } from 'react-i18next';
import type { ReceiptBillEditor } from '../../hooks/editor/useReceiptBillEditor';
import { useFormat } from '../../hooks/useFormat';
import { Banner } from '../common/Banner';

/** Says by how much the lines differ from the total, and offers to make up the difference. */
export function MismatchBanner({ editor }: { editor: ReceiptBillEditor }) {
  const { t } = useTranslation('editor');
  const { formatAmount, formatAmountInput, formatMoney } = useFormat();
  const { form, lineEditing, adjustmentEditing } = editor;
  const { currency } = editor.values;
  const { sum, total, difference } = editor.totals;
  const isShort = difference > 0;

  const shortActions = [
    {
      label: t('mismatch.addTip'),
      onPress: () => adjustmentEditing.addAdjustment({ kind: 'tip', amount: difference }),
    },
    {
      label: t('mismatch.addLine'),
      onPress: () =>
        lineEditing.addLine({
          text: t('mismatch.addedLineText'),
          priceText: formatAmountInput(difference, currency),
          priceBasis: 'amount',
        }),
    },
  ];
  const overActions = [
    {
      label: t('mismatch.addDiscount'),
      onPress: () => adjustmentEditing.addAdjustment({ kind: 'discount', amount: difference }),
    },
    {
      label: t('mismatch.raiseTotal'),
      onPress: () => form.setValue('totalText', formatAmountInput(sum, currency)),
    },
  ];

  return (
    <Banner
      tone="error"
      title={t(isShort ? 'mismatch.shortTitle' : 'mismatch.overTitle', {
        difference: formatAmount(Math.abs(difference), currency),
      })}
      message={t('mismatch.message', {
        sum: formatAmount(sum, currency),
        total: formatMoney(total, currency),
      })}
      actions={isShort ? shortActions : overActions}
    />
  );
}
