import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MemberCost } from '../../../domain/bills/memberCosts';
import { spacing } from '../../constants/layout';
import { useBillFormat } from '../../hooks/claim/useBillFormat';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { useMemberLabel } from '../../hooks/useMemberLabel';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { AmountRow } from './AmountRow';
import { MemberCostDetails } from './MemberCostDetails';

interface MemberCostCardProps {
  cost: MemberCost;
  isInitiallyExpanded: boolean;
}

/** One member's total, which expands to its explanation. */
export function MemberCostCard({ cost, isInitiallyExpanded }: MemberCostCardProps) {
  const { t } = useTranslation('claim');
  const { bill, billKey, ownMemberId, getMember } = useBillScope();
  const { formatAmount, formatHomeEstimate } = useBillFormat();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const getMemberLabel = useMemberLabel(ownMemberId);

  const member = getMember(cost.memberId);
  const memberLabel = getMemberLabel(member);
  const homeEstimate = formatHomeEstimate(cost.total);
  const isPayer = member.id === bill.payerMemberId;
  const lineCount = cost.lineCosts.length;

  return (
    <Card role="group" aria-label={memberLabel} padding="horizontal">
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <Avatar member={member} />
        <AmountRow
          style={styles.texts}
          label={
            <>
              <AppText variant="bodyStrong">{memberLabel}</AppText>
              {(isPayer || lineCount > 0) && (
                <AppText variant="secondary" color="textSecondary">
                  {isPayer ? t('breakdown.payer') : t('breakdown.lineCount', { count: lineCount })}
                </AppText>
              )}
            </>
          }
        >
          <AppText variant="bodyStrong" tabular>
            {formatAmount(cost.total)}
          </AppText>
          {homeEstimate !== undefined && (
            <AppText variant="secondary" color="textSecondary">
              {homeEstimate}
            </AppText>
          )}
        </AmountRow>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={18} />
      </Touchable>
      {isExpanded && (
        <View style={styles.details}>
          <Divider />
          <MemberCostDetails {...billKey} memberId={member.id} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.cardGap,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, alignItems: 'center' },
  details: { gap: spacing.xs, paddingBottom: spacing.sm },
});
