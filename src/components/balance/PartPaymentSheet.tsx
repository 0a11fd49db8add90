import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Transfer } from '../../../domain/documents/settlement';
import { spacing } from '../../constants/layout';
import { readAmount } from '../../forms/amountText';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard';
import { useFormat } from '../../hooks/useFormat';
import type { TripLedger } from '../../types/tripLedger';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { FormAmountField } from '../common/FormAmountField';
import { Sheet } from '../common/Sheet';
import { TransferRow } from './TransferRow';

interface PartPaymentSheetProps {
  ledger: TripLedger;
  /** The row as it was when the sheet opened. */
  debt: Transfer;
  /** The row's current amount, which another phone can change; 0 if the row is gone. */
  openAmount: number;
  onSubmit(transfer: Transfer): void;
  onClosed(): void;
}

/** Opens on mount. Unmount it in `onClosed`. */
export function PartPaymentSheet({
  ledger,
  debt,
  openAmount,
  onSubmit,
  onClosed,
}: PartPaymentSheetProps) {
  const { t } = useTranslation('balance');
  const { formatMoney } = useFormat();
  const confirmDiscard = useConfirmDiscard();
  const [isVisible, setIsVisible] = useState(true);
  const { control, handleSubmit, watch } = useForm({ defaultValues: { amountText: '' } });
  const currency = ledger.trip.homeCurrency;
  const amountText = watch('amountText');
  // While the sheet closes, `openAmount` already has the submitted payment deducted.
  const maxAmount = isVisible ? openAmount : debt.amount;

  function parseAmountOrZero(text: string): number {
    return readAmount(text, currency) ?? 0;
  }

  function validateAmount(text: string): string | undefined {
    return parseAmountOrZero(text) > maxAmount
      ? t('partPayment.tooLarge', { amount: formatMoney(maxAmount, currency) })
      : undefined;
  }

  const submitPayment = handleSubmit(values => {
    if (isVisible) {
      setIsVisible(false);
      onSubmit({ ...debt, amount: parseAmountOrZero(values.amountText) });
    }
  });

  async function requestClose() {
    if (amountText === '' || (await confirmDiscard())) {
      setIsVisible(false);
    }
  }

  const remainingAmount = Math.max(maxAmount - parseAmountOrZero(amountText), 0);
  return (
    <Sheet
      visible={isVisible}
      onClose={requestClose}
      onClosed={onClosed}
      title={t('partPayment.title')}
      footer={
        <Button
          label={t('partPayment.submit')}
          disabled={maxAmount === 0}
          onPress={submitPayment}
        />
      }
    >
      <View style={styles.content}>
        {maxAmount !== debt.amount && (
          <Banner
            tone="attention"
            title={t('partPayment.changedTitle')}
            message={t('partPayment.changedMessage')}
          />
        )}
        <TransferRow ledger={ledger} transfer={{ ...debt, amount: maxAmount }} phrase="owes" />
        <FormAmountField
          autoFocus
          control={control}
          name="amountText"
          label={t('partPayment.amount', { currency })}
          currency={currency}
          validate={validateAmount}
          hint={t('partPayment.remaining', { amount: formatMoney(remainingAmount, currency) })}
          onSubmitEditing={() => submitPayment()}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
