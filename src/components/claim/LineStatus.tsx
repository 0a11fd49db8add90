import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LineBreakdown } from '../../../domain/bills/lineBreakdown';
import { useBillFormat } from '../../hooks/claim/useBillFormat';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';

/** What is left of a line or, once nothing is, what its claimers pay. */
export function LineStatus({ lineBreakdown }: { lineBreakdown: LineBreakdown }) {
  const { t } = useTranslation(['claim', 'common']);
  const { bill, ownMemberId, getMember } = useBillScope();
  const { formatAmount } = useBillFormat();
  const { line, lineClaims, costs } = lineBreakdown;
  const isOpen = bill.status === 'open';

  function describeFreeUnits(): string {
    if (line.qty > 1) {
      return t(isOpen ? 'line.left' : 'line.nobodyPickedCount', { count: lineClaims.freeUnits });
    }
    return t(isOpen ? 'line.notPicked' : 'line.nobodyPicked');
  }

  function describeClaimers(): string {
    const [cost] = costs;
    if (line.qty > 1 || !cost) {
      return t('line.allPicked');
    }
    if (costs.length > 1) {
      return t('line.each', { amount: formatAmount(cost.amount) });
    }
    return cost.memberId === ownMemberId ? t('common:you') : getMember(cost.memberId).name;
  }

  return (
    <View accessible style={styles.status}>
      {lineClaims.freeUnits > 0 ? (
        <Badge label={describeFreeUnits()} tone={isOpen ? 'attention' : 'neutral'} />
      ) : (
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          {describeClaimers()}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1 },
});
