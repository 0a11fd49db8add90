import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LineBreakdown } from '../../../domain/bills/lineBreakdown';
import type { LineClaims } from '../../../domain/claims/replayClaims';
import { spacing } from '../../constants/layout';
import {
  listLostClaims,
  planDismissLostClaims,
  planShareLostClaims,
} from '../../../domain/claims/lostUnits';
import { useBillFormat } from '../../hooks/claim/useBillFormat';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { useLineWithLostClaim } from '../../hooks/claim/useBreakdown';
import { useLineName } from '../../hooks/claim/useLineName';
import { useSubmitClaimPlan } from '../../hooks/claim/useSubmitClaimPlan';
import { useIosAnnouncement } from '../../hooks/useIosAnnouncement';
import { Banner } from '../common/Banner';
import { ScaleIn } from '../common/ScaleIn';

/** Pinned beneath the list, because an offline claim can lose when its line is out of view. */
export function LostUnitNotice() {
  const lineBreakdown = useLineWithLostClaim();
  if (!lineBreakdown) {
    return null;
  }
  return (
    <ScaleIn key={lineBreakdown.line.id} initialScale={0.95} style={styles.notice}>
      <LostUnitBanner lineBreakdown={lineBreakdown} />
    </ScaleIn>
  );
}

function LostUnitBanner({ lineBreakdown: { line, lineClaims } }: { lineBreakdown: LineBreakdown }) {
  const { t } = useTranslation(['claim', 'common']);
  const { ownMemberId, activeMemberIds } = useBillScope();
  const { formatMemberNames } = useBillFormat();
  const item = useLineName()(line);
  const submitPlan = useSubmitClaimPlan(line.id);

  const lostClaims = listLostClaims(lineClaims, ownMemberId);
  const winnerIds = [...new Set(lostClaims.flatMap(lost => lost.winnerMemberIds))];
  const loserIds = [...new Set(lostClaims.map(lost => lost.claim.memberId))];
  const isOwnId = (memberId: string) => memberId === ownMemberId;
  const title = winnerIds.every(isOwnId)
    ? t('lostUnit.titleOwn', { item })
    : t('lostUnit.title', { item, names: formatMemberNames(winnerIds), count: winnerIds.length });
  const message = loserIds.every(isOwnId)
    ? t('lostUnit.messageOwn')
    : t('lostUnit.messageOther', { names: formatMemberNames(loserIds) });
  useIosAnnouncement(title);

  const planShare = (current: LineClaims) =>
    planShareLostClaims(listLostClaims(current, ownMemberId), activeMemberIds);
  const planDismissal = (current: LineClaims) =>
    planDismissLostClaims(listLostClaims(current, ownMemberId));
  const shareAction = { label: t('lostUnit.share'), onPress: () => submitPlan(planShare) };
  const dismissAction = {
    label: t('common:actions.dismiss'),
    onPress: () => submitPlan(planDismissal),
  };

  return (
    <Banner
      tone="attention"
      title={title}
      message={message}
      actions={planShare(lineClaims) ? [shareAction, dismissAction] : [dismissAction]}
    />
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.cardGap },
});
