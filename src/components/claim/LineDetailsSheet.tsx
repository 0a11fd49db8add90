import Hand from 'lucide-react-native/icons/hand';
import { useTranslation } from 'react-i18next';
import type { LineBreakdown } from '../../../domain/bills/lineBreakdown';
import { planShareLine } from '../../../domain/claims/planClaims';
import { useBillFormat } from '../../hooks/claim/useBillFormat';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { useLineBreakdown } from '../../hooks/claim/useBreakdown';
import { useLineName } from '../../hooks/claim/useLineName';
import { useSubmitClaimPlan } from '../../hooks/claim/useSubmitClaimPlan';
import { AVATAR_SIZES } from '../common/Avatar';
import { Button } from '../common/Button';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Sheet, type SheetControlProps } from '../common/Sheet';
import { ClaimerRow, RemoveButtonSpacer } from './ClaimerRow';

interface LineDetailsSheetProps extends SheetControlProps {
  lineId: string;
  onChoosePeople(lineBreakdown: LineBreakdown): void;
}

/** Lists what each claimer pays for a line, and offers to share it. */
export function LineDetailsSheet({ lineId, onChoosePeople, ...sheetProps }: LineDetailsSheetProps) {
  const { t } = useTranslation('claim');
  const { bill, activeMemberIds } = useBillScope();
  const { formatAmount } = useBillFormat();
  const getLineName = useLineName();
  const submitPlan = useSubmitClaimPlan(lineId);
  const lineBreakdown = useLineBreakdown(lineId);
  if (!lineBreakdown) {
    return null;
  }

  const { line, lineClaims, costs, unclaimedAmount } = lineBreakdown;
  const lineName = getLineName(line);
  const isOpen = bill.status === 'open';
  const canShare = isOpen && planShareLine(lineClaims, activeMemberIds) !== null;
  const isPartlyClaimed = lineClaims.freeUnits > 0 && costs.length > 0;

  const shareAmongEveryone = () => {
    sheetProps.onClose();
    submitPlan(current => planShareLine(current, activeMemberIds), t('share.nothingLeft'));
  };
  const choosePeople = () => {
    sheetProps.onClose();
    onChoosePeople(lineBreakdown);
  };

  return (
    <Sheet
      {...sheetProps}
      title={lineName}
      message={line.textOriginal === lineName ? undefined : line.textOriginal}
      footer={
        canShare && (
          <>
            <Button
              label={t(isPartlyClaimed ? 'share.restEveryone' : 'share.everyone')}
              variant="accent"
              onPress={shareAmongEveryone}
            />
            <Button label={t('share.choosePeople')} variant="tint" onPress={choosePeople} />
          </>
        )
      }
    >
      {costs.map(cost => (
        <ClaimerRow key={cost.memberId} cost={cost} lineClaims={lineClaims} />
      ))}
      {lineClaims.freeUnits > 0 && (
        <ListRow
          leading={<IconTile icon={Hand} tone="attention" size={AVATAR_SIZES.medium} />}
          title={t(isOpen ? 'line.notPicked' : 'line.nobodyPicked')}
          titleColor="attention"
          subtitle={line.qty > 1 ? t('line.left', { count: lineClaims.freeUnits }) : undefined}
          amount={formatAmount(unclaimedAmount)}
          trailing={isOpen && costs.length > 0 && <RemoveButtonSpacer />}
        />
      )}
    </Sheet>
  );
}
