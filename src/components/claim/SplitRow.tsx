import { useTranslation } from 'react-i18next';
import { getSplitCost } from '../../../domain/bills/lineBreakdown';
import { planJoinSplit, planLeaveSplit } from '../../../domain/claims/planClaims';
import type { SplitGroup } from '../../../domain/claims/replayClaims';
import type { Line } from '../../../domain/documents/bill';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { useBillFormat } from '../../hooks/claim/useBillFormat';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { useSubmitClaimPlan } from '../../hooks/claim/useSubmitClaimPlan';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { AvatarStack } from '../common/AvatarStack';
import { Button } from '../common/Button';
import { Row } from '../common/Row';

interface SplitRowProps {
  line: Line;
  group: SplitGroup;
  actingMemberId: string;
}

export function SplitRow({ line, group, actingMemberId }: SplitRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('claim');
  const { bill, getMember } = useBillScope();
  const { formatAmount } = useBillFormat();
  const submitPlan = useSubmitClaimPlan(line.id);

  const isInGroup = group.memberIds.includes(actingMemberId);
  const planToggle = isInGroup ? planLeaveSplit : planJoinSplit;
  const amount = formatAmount(getSplitCost(line, group));
  const isOpen = bill.status === 'open';

  return (
    <Row gap={6} style={styles.row}>
      <AvatarStack
        animated
        members={group.memberIds.map(getMember)}
        maxCount={4}
        backgroundColor="accentSubtle"
      />
      <AppText accessible variant="secondary" color="textSecondary" style={styles.description}>
        {isOpen && group.memberIds.length === 1
          ? t('split.waiting', { amount })
          : t('split.shared', { count: group.units, amount })}
      </AppText>
      {isOpen && (
        <Button
          label={t(isInGroup ? 'split.leave' : 'split.join')}
          variant="text"
          size="small"
          onPress={() => submitPlan(current => planToggle(current, actingMemberId, group.id))}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    marginTop: 6,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.accentSubtle,
  },
  description: { flex: 1, paddingVertical: spacing.xs },
}));
