import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { planMinus, planPlus } from '../../../domain/claims/planClaims';
import { getMemberUnits, type LineClaims } from '../../../domain/claims/replayClaims';
import { getMemberColor } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { STEPPER_COUNT_WIDTH } from '../../hooks/claim/lineLayout';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { useSubmitClaimPlan } from '../../hooks/claim/useSubmitClaimPlan';
import { formatUnits } from '../../utils/formatUnits';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';

interface ClaimStepperProps {
  lineClaims: LineClaims;
  lineName: string;
  actingMemberId: string;
}

/** − and + for the acting member. For anyone but the user, + takes that member's colour. */
export function ClaimStepper({ lineClaims, lineName, actingMemberId }: ClaimStepperProps) {
  const { t } = useTranslation('claim');
  const { ownMemberId, getMember } = useBillScope();
  const submitPlan = useSubmitClaimPlan(lineClaims.lineId);

  const { name, colorIndex } = getMember(actingMemberId);
  const isOwn = actingMemberId === ownMemberId;
  const keySuffix = isOwn ? 'Own' : 'Other';
  const units = formatUnits(getMemberUnits(lineClaims, actingMemberId));
  const canAdd = planPlus(lineClaims, actingMemberId) !== null;

  return (
    <Row gap={0}>
      <IconButton
        icon={Minus}
        label={t(`line.remove${keySuffix}`, { item: lineName, name })}
        variant="tint"
        disabled={planMinus(lineClaims, actingMemberId) === null}
        onPress={() => submitPlan(current => planMinus(current, actingMemberId))}
      />
      <AppText
        accessible
        aria-label={t(`line.units${keySuffix}`, { units, name })}
        variant="heading"
        align="center"
        style={styles.count}
      >
        {units}
      </AppText>
      <IconButton
        icon={Plus}
        label={t(`line.add${keySuffix}`, { item: lineName, name })}
        variant="accent"
        disabled={!canAdd}
        onPress={() => submitPlan(current => planPlus(current, actingMemberId))}
        style={canAdd && !isOwn && { backgroundColor: getMemberColor(colorIndex) }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: STEPPER_COUNT_WIDTH, paddingHorizontal: spacing.xs },
});
