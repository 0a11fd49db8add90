import { useTranslation } from 'react-i18next';
import type { Bill } from '../../../domain/documents/bill';
import { useFormat } from '../useFormat';
import { useMembers, useOwnMemberId } from '../useTripData';

/** Returns "Mia paid · Yesterday". */
export function usePayerCaption(tripId: string, bill: Bill): string {
  const { t } = useTranslation('claim');
  const date = useFormat().formatRelativeDay(bill.date);
  const ownMemberId = useOwnMemberId(tripId);
  const payer = useMembers(tripId).find(member => member.id === bill.payerMemberId);
  return bill.payerMemberId === ownMemberId
    ? t('summary.paidByYou', { date })
    : t('summary.paidBy', { name: payer?.name ?? t('unknownMember'), date });
}
