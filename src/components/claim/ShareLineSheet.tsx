import { useTranslation } from 'react-i18next';
import { getSplitCost, type LineBreakdown } from '../../../domain/bills/lineBreakdown';
import { planShareLine } from '../../../domain/claims/planClaims';
import { previewShare } from '../../../domain/claims/previewShare';
import { useBillFormat } from '../../hooks/claim/useBillFormat';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { useLineName } from '../../hooks/claim/useLineName';
import { useSubmitClaimPlan } from '../../hooks/claim/useSubmitClaimPlan';
import { MultiMemberPickerSheet } from '../common/MultiMemberPickerSheet';
import type { SheetControlProps } from '../common/Sheet';

interface ShareLineSheetProps extends SheetControlProps {
  /** The line as it was when the sheet opened, so that others' claims do not move its rows. */
  lineBreakdown: LineBreakdown;
}

export function ShareLineSheet({ lineBreakdown, ...sheetProps }: ShareLineSheetProps) {
  const { t } = useTranslation('claim');
  const { activeMemberIds, ownMemberId, getMember } = useBillScope();
  const { formatAmount, formatMemberNames } = useBillFormat();
  const getLineName = useLineName();
  const { line, lineClaims } = lineBreakdown;
  const submitPlan = useSubmitClaimPlan(line.id);
  const { units, currentMemberIds, candidateIds } = previewShare(lineClaims, activeMemberIds);

  function getMessage(): string {
    if (currentMemberIds.length > 0) {
      return t('share.joinMessage', { names: formatMemberNames(currentMemberIds) });
    }
    return t(units === line.qty ? 'share.allMessage' : 'share.restMessage', { count: units });
  }

  function getConfirmLabel(selectedCount: number): string {
    if (selectedCount === 0) {
      return t('share.chooseFirst');
    }
    // The cost depends only on how many members share, not on which.
    const memberIds = [...currentMemberIds, ...candidateIds.slice(0, selectedCount)];
    const amount = formatAmount(getSplitCost(line, { units, memberIds }));
    return t('share.confirm', { count: memberIds.length, amount });
  }

  return (
    <MultiMemberPickerSheet
      {...sheetProps}
      title={t('share.title', { item: getLineName(line) })}
      message={getMessage()}
      members={candidateIds.map(getMember)}
      ownMemberId={ownMemberId}
      initialMemberIds={currentMemberIds.length === 0 ? candidateIds : []}
      getConfirmLabel={getConfirmLabel}
      onConfirm={memberIds =>
        submitPlan(current => planShareLine(current, memberIds), t('share.nothingLeft'))
      }
    />
  );
}
