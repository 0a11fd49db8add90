import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { readAmount } from '../../forms/amountText';
import type { BillDetailsState } from '../../hooks/editor/useBillDetails';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard';
import { useFormat } from '../../hooks/useFormat';
import { Button } from '../common/Button';
import { FormAmountField } from '../common/FormAmountField';
import { Sheet } from '../common/Sheet';

/** Asks what the card charged in the home currency, which replaces the bank's rate. */
export function CardChargeSheet({ details }: { details: BillDetailsState }) {
  const { t } = useTranslation(['editor', 'common']);
  const { formatAmountInput, formatMoney } = useFormat();
  const confirmDiscard = useConfirmDiscard();
  const { homeCurrency, chargedAmount } = details;
  const initialText = chargedAmount ? formatAmountInput(chargedAmount, homeCurrency) : '';
  const { control, handleSubmit, getValues, reset } = useForm({ values: { text: initialText } });

  function saveAmount(amount: number | null) {
    details.updateValues({ cardCharge: amount ? { amount, currency: homeCurrency } : null });
    details.closeSheet();
  }

  const submitForm = handleSubmit(({ text }) => saveAmount(readAmount(text, homeCurrency)));

  async function dismissSheet() {
    if (getValues('text') === initialText || (await confirmDiscard())) {
      reset();
      details.closeSheet();
    }
  }

  return (
    <Sheet
      visible={details.visibleSheet === 'cardCharge'}
      onClose={dismissSheet}
      title={t('cardCharge.title')}
      message={t('cardCharge.message', {
        total: formatMoney(details.total, details.values.currency),
      })}
      footer={
        <>
          <Button label={t('common:actions.done')} onPress={submitForm} />
          {chargedAmount !== null && (
            <Button label={t('cardCharge.clear')} variant="text" onPress={() => saveAmount(null)} />
          )}
        </>
      }
    >
      <FormAmountField
        control={control}
        name="text"
        label={t('cardCharge.label', { currency: homeCurrency })}
        currency={homeCurrency}
        allowEmpty
        autoFocus
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
