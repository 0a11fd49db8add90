import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LineBreakdown } from '../../../domain/bills/lineBreakdown';
import { planShareLine } from '../../../domain/claims/planClaims';
import { MIN_TOUCH_SIZE, spacing } from '../../constants/layout';
import { useBillFormat } from '../../hooks/claim/useBillFormat';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { useLineLayout } from '../../hooks/claim/useLineLayout';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { ClaimerAvatars } from './ClaimerAvatars';
import { ClaimStepper } from './ClaimStepper';
import { LineActionButton } from './LineActionButton';
import { LineStatus } from './LineStatus';
import { ShareSlotButton } from './ShareSlotButton';
import { SplitButton } from './SplitButton';

interface LineControlsProps {
  lineBreakdown: LineBreakdown;
  lineName: string;
  actingMemberId: string;
  onShare(): void;
}

/** Who has the line, what is left, and the buttons that change it. */
export function LineControls({
  lineBreakdown,
  lineName,
  actingMemberId,
  onShare,
}: LineControlsProps) {
  const { t } = useTranslation('claim');
  const { bill, activeMemberIds, ownMemberId } = useBillScope();
  const { formatAmount } = useBillFormat();
  const { line, lineClaims, costs } = lineBreakdown;
  const layout = useLineLayout(line);

  const isOpen = bill.status === 'open';
  const hasButtonRow = isOpen && layout.splitButton === 'ownRow';
  const ownCost = costs.find(cost => cost.memberId === ownMemberId);
  const shareLabel = t('share.title', { item: lineName });

  return (
    <>
      <Row gap={spacing.xs} justify="flex-end" wrap={layout.isStacked}>
        <Row gap={spacing.xs} style={[styles.claimers, layout.isStacked && styles.fullWidth]}>
          {isOpen && !hasButtonRow && costs.length === 0 && (
            <ShareSlotButton label={shareLabel} onPress={onShare} />
          )}
          <ClaimerAvatars lineClaims={lineClaims} areaWidth={layout.avatarAreaWidth} />
          <LineStatus lineBreakdown={lineBreakdown} />
        </Row>
        {isOpen && layout.splitButton === 'inline' && (
          <SplitButton lineClaims={lineClaims} actingMemberId={actingMemberId} only="splitOne" />
        )}
        {isOpen && (
          <ClaimStepper
            lineClaims={lineClaims}
            lineName={lineName}
            actingMemberId={actingMemberId}
          />
        )}
        {!isOpen && ownCost && (
          <AppText variant="secondaryStrong" color="accentText">
            {t('line.ownCost', { amount: formatAmount(ownCost.amount) })}
          </AppText>
        )}
      </Row>
      {hasButtonRow && (
        <View style={styles.buttonRow}>
          <SplitButton lineClaims={lineClaims} actingMemberId={actingMemberId} />
          <LineActionButton
            label={t('share.open')}
            aria-label={shareLabel}
            icon={Users}
            disabled={!planShareLine(lineClaims, activeMemberIds)}
            onPress={onShare}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  claimers: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE },
  fullWidth: { width: '100%', flexShrink: 0 },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, marginBottom: -6 },
});
