import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LineCost } from '../../../domain/bills/lineBreakdown';
import type { LineClaims } from '../../../domain/claims/replayClaims';
import { MIN_TOUCH_SIZE, spacing } from '../../constants/layout';
import {
  listMemberClaims,
  listProxyMemberIds,
  planRemoveMemberClaims,
} from '../../../domain/claims/memberClaims';
import { useBillFormat } from '../../hooks/claim/useBillFormat';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { useSubmitClaimPlan } from '../../hooks/claim/useSubmitClaimPlan';
import { useMemberLabel } from '../../hooks/useMemberLabel';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';

/** One member's part of a line, who tapped it, and a button that removes it. */
export function ClaimerRow({ cost, lineClaims }: { cost: LineCost; lineClaims: LineClaims }) {
  const { t } = useTranslation('claim');
  const { bill, ownMemberId, getMember, canRemove } = useBillScope();
  const { formatAmount, formatLinePart, formatMemberNames } = useBillFormat();
  const getMemberLabel = useMemberLabel(ownMemberId);
  const submitPlan = useSubmitClaimPlan(lineClaims.lineId);
  const member = getMember(cost.memberId);

  function describePart(): string {
    const part = formatLinePart(cost);
    const proxyMemberIds = listProxyMemberIds(lineClaims, member.id);
    if (proxyMemberIds.length === 0) {
      return part;
    }
    return proxyMemberIds.every(memberId => memberId === ownMemberId)
      ? t('lineSheet.pickedByYou', { part })
      : t('lineSheet.pickedBy', { part, names: formatMemberNames(proxyMemberIds) });
  }

  const removeButton = listMemberClaims(lineClaims, member.id).every(canRemove) ? (
    <IconButton
      icon={CircleMinus}
      label={t('lineSheet.remove', { name: member.name })}
      onPress={() => submitPlan(current => planRemoveMemberClaims(current, member.id))}
      style={styles.removeButton}
    />
  ) : (
    <RemoveButtonSpacer />
  );

  return (
    <ListRow
      leading={<Avatar member={member} />}
      title={getMemberLabel(member)}
      subtitle={describePart()}
      amount={formatAmount(cost.amount)}
      trailing={bill.status === 'open' && removeButton}
    />
  );
}

/** Keeps the amounts in one column on a row that has no remove button. */
export function RemoveButtonSpacer() {
  return <View style={styles.removeButton} />;
}

const styles = StyleSheet.create({
  removeButton: { width: MIN_TOUCH_SIZE, marginHorizontal: -spacing.cardGap },
});
