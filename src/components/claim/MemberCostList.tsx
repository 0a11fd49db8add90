import { useTranslation } from 'react-i18next';
import { getBillBreakdown } from '../../../domain/bills/billBreakdown';
import type { MemberCost } from '../../../domain/bills/memberCosts';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { useScopedBillData } from '../../hooks/claim/useBreakdown';
import { EmptyState } from '../common/EmptyState';
import { SectionTitle } from '../common/SectionTitle';
import { MemberCostCard } from './MemberCostCard';
import { RemainderCard } from './RemainderCard';

/** Every member's total and the remainder. `selectedMemberId`, or else the user, comes first. */
export function MemberCostList({ selectedMemberId }: { selectedMemberId?: string }) {
  const { t } = useTranslation('claim');
  const { bill, ownMemberId, getMember } = useBillScope();
  const billData = useScopedBillData();
  if (!billData) {
    return null;
  }

  const firstMemberId = selectedMemberId ?? ownMemberId;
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
          isInitiallyExpanded={cost.memberId === selectedMemberId}
        />
      ))}
      <RemainderCard breakdown={breakdown} />
    </>
  );
}
