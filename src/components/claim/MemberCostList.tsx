import { useTranslation } from 'react-i18next';
import { getBillBreakdown } from '../../../domain/bills/billBreakdown';
import type { MemberCost } from '../../../domain/bills/memberCosts';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { useBillData } from '../../hooks/useTripData';
import { EmptyState } from '../common/EmptyState';
import { SectionTitle } from '../common/SectionTitle';
import { MemberCostCard } from './MemberCostCard';
import { RemainderCard } from './RemainderCard';

/** Every member's total and the remainder. `firstMemberId` comes first, expanded. */
export function MemberCostList({ firstMemberId }: { firstMemberId: string }) {
  const { t } = useTranslation('claim');
  const { bill, billKey, getMember } = useBillScope();
  const billData = useBillData(billKey.tripId, billKey.billId);
  if (!billData) {
    return null;
  }

  const getSortKey = ({ memberId }: MemberCost) =>
    memberId === firstMemberId ? -1 : getMember(memberId).colorIndex;
  const breakdown = getBillBreakdown(billData);
  const costs = [...breakdown.costsByMemberId.values()].sort(
    (left, right) => getSortKey(left) - getSortKey(right),
  );

  return (
    <>
      {costs.length === 0 ? (
        <EmptyState
          illustration="receipt"
          title={t('breakdown.emptyTitle')}
          message={t('breakdown.emptyMessage')}
        />
      ) : (
        <SectionTitle title={t(`breakdown.${bill.splitMode}`, { count: billData.shares.length })} />
      )}
      {costs.map(cost => (
        <MemberCostCard
          key={cost.memberId}
          cost={cost}
          isInitiallyExpanded={cost.memberId === firstMemberId}
        />
      ))}
      <RemainderCard breakdown={breakdown} />
    </>
  );
}
