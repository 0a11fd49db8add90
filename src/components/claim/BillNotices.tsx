import { useTranslation } from 'react-i18next';
import { useBillActions } from '../../hooks/claim/useBillActions';
import { useBillFormat } from '../../hooks/claim/useBillFormat';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { useMismatchAmount } from '../../hooks/claim/useBreakdown';
import { useIsRateMissing } from '../../hooks/claim/useIsRateMissing';
import { Banner } from '../common/Banner';

/** What is wrong with a bill. For a member who can fix it, each banner opens the editor. */
export function BillNotices() {
  const { t } = useTranslation('claim');
  const { bill, homeCurrency, ownMemberId, canManage, getMember } = useBillScope();
  const { formatMoney } = useBillFormat();
  const { editBill } = useBillActions();
  const mismatchAmount = useMismatchAmount();
  const isRateMissing = useIsRateMissing();

  const summands = bill.kind === 'receipt' ? 'lines' : 'shares';
  const direction = mismatchAmount > 0 ? 'Short' : 'Over';
  const onPress = canManage ? editBill : undefined;

  return (
    <>
      {mismatchAmount !== 0 && (
        <Banner
          tone="error"
          title={t(`notices.${summands}${direction}`, {
            amount: formatMoney(Math.abs(mismatchAmount)),
          })}
          message={
            bill.payerMemberId === ownMemberId
              ? t('notices.mismatchOwn')
              : t('notices.mismatchOther', { name: getMember(bill.payerMemberId).name })
          }
          onPress={onPress}
        />
      )}
      {isRateMissing && (
        <Banner
          tone="attention"
          title={t('notices.noRateTitle', { currency: bill.currency })}
          message={
            canManage ? t('notices.noRateManager', { homeCurrency }) : t('notices.noRateMember')
          }
          onPress={onPress}
        />
      )}
    </>
  );
}
