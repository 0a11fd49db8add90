import { useTranslation } from 'react-i18next';
import type { LineBreakdown } from '../../../domain/bills/lineBreakdown';
import type { LineClaims } from '../../../domain/claims/replayClaims';
import {
  listLostClaims,
  planDismissLostClaims,
  planShareLostClaims,
} from '../../../domain/claims/lostUnits';
import { useBillFormat } from '../../hooks/claim/useBillFormat';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { useLineName } from '../../hooks/claim/useLineName';
import { useSubmitClaimPlan } from '../../hooks/claim/useSubmitClaimPlan';
import { useIosAnnouncement } from '../../hooks/useIosAnnouncement';
import { Banner } from '../common/Banner';

/** Says who got the last unit of a line, and offers to share it. */
export function LostUnitBanner({ lineBreakdown }: { lineBreakdown: LineBreakdown }) {
  const { t } = useTranslation(['claim', 'common']);
  const { ownMemberId, activeMemberIds } = useBillScope();
  const { formatMemberNames } = useBillFormat();
  const getLineName = useLineName();
  const { line, lineClaims } = lineBreakdown;
  const submitPlan = useSubmitClaimPlan(line.id);

  const item = getLineName(line);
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
