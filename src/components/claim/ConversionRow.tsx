import { useTranslation } from 'react-i18next';
import { convertAmount, toRateString } from '../../../domain/rates/conversion';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { useFormat } from '../../hooks/useFormat';
import { CostRow } from './CostRow';

/** `amount` in the home currency, with the rate and its source. Nothing for a home-currency bill. */
export function ConversionRow({ amount }: { amount: number }) {
  const { t } = useTranslation('claim');
  const { bill, conversion, homeCurrency } = useBillScope();
  const { formatMoney, formatDecimal, formatShortDay } = useFormat();
  const label = t('cost.converted', { currency: homeCurrency });
  if (!conversion) {
    return <CostRow label={label} detail={t('cost.noRate')} />;
  }
  if (conversion.source === 'sameCurrency') {
    return null;
  }

  const rate = formatDecimal(toRateString(conversion));
  const values = { currency: bill.currency, homeCurrency, rate };
  const [bankRate] = conversion.rates;
  return (
    <CostRow
      label={label}
      detail={
        bankRate
          ? t('cost.bankRate', { ...values, date: formatShortDay(bankRate.date) })
          : t('cost.cardRate', values)
      }
      amount={formatMoney(convertAmount(amount, conversion), homeCurrency)}
    />
  );
}
