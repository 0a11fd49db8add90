import Split from 'lucide-react-native/icons/split';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { planSplitAnother, planSplitOne } from '../../../domain/claims/planClaims';
import type { LineClaims } from '../../../domain/claims/replayClaims';
import { useSubmitClaimPlan } from '../../hooks/claim/useSubmitClaimPlan';
import { Button } from '../common/Button';

interface SplitButtonProps {
  lineClaims: LineClaims;
  actingMemberId: string;
  /** Renders nothing, instead of a disabled button, when no unit can be split. */
  hideWhenDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** "Split one", or "Split another" for a member who is already in a split. */
export function SplitButton({
  lineClaims,
  actingMemberId,
  hideWhenDisabled,
  style,
}: SplitButtonProps) {
  const { t } = useTranslation('claim');
  const submitPlan = useSubmitClaimPlan(lineClaims.lineId);
  const canSplitOne = planSplitOne(lineClaims, actingMemberId) !== null;
  const isAnother = !canSplitOne && planSplitAnother(lineClaims, actingMemberId) !== null;
  const isDisabled = !canSplitOne && !isAnother;
  if (isDisabled && hideWhenDisabled) {
    return null;
  }

  const planSplit = isAnother ? planSplitAnother : planSplitOne;
  return (
    <Button
      label={t(isAnother ? 'split.splitAnother' : 'split.splitOne')}
      icon={Split}
      variant="text"
      size="small"
      disabled={isDisabled}
      onPress={() => submitPlan(current => planSplit(current, actingMemberId))}
      style={style}
    />
  );
}
