import { useTranslation } from 'react-i18next';
import type { BillDetailsState } from '../../hooks/editor/useBillDetails';
import { CurrencyPickerSheet } from '../common/CurrencyPickerSheet';
import { DatePickerSheet } from '../common/DatePickerSheet';
import { MemberPickerSheet } from '../common/MemberPickerSheet';
import { CardChargeSheet } from './CardChargeSheet';

export function BillDetailSheets({ details }: { details: BillDetailsState }) {
  const { t } = useTranslation('editor');
  const { values, visibleSheet, closeSheet, updateValues } = details;
  return (
    <>
      <DatePickerSheet
        visible={visibleSheet === 'date'}
        onClose={closeSheet}
        selectedDay={values.date}
        onSelect={date => updateValues({ date })}
      />
      <CurrencyPickerSheet
        visible={visibleSheet === 'currency'}
        onClose={closeSheet}
        selectedCurrency={values.currency}
        suggestedCurrencies={details.recentCurrencies}
        onSelect={details.changeCurrency}
      />
      <MemberPickerSheet
        visible={visibleSheet === 'payer'}
        onClose={closeSheet}
        title={t('details.payerTitle')}
        members={details.members}
        ownMemberId={details.ownMemberId}
        selectedMemberId={values.payerMemberId}
        onSelect={payerMemberId => updateValues({ payerMemberId })}
      />
      <CardChargeSheet details={details} />
    </>
  );
}
