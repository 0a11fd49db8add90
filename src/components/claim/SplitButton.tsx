import Split from 'lucide-react-native/icons/split';
import { useTranslation } from 'react-i18next';
import { planSplitAnother, planSplitOne } from '../../../domain/claims/planClaims';
import type { LineClaims } from '../../../domain/claims/replayClaims';
import { useSubmitClaimPlan } from '../../hooks/claim/useSubmitClaimPlan';
import { LineActionButton } from './LineActionButton';

interface SplitButtonProps {
  lineClaims: LineClaims;
  actingMemberId: string;
  /** Renders nothing, instead of a disabled button, when no unit can be split. */
  hideWhenDisabled?: boolean;
}

/** "Split one", or "Split another" for a member who is already in a split. */
export function SplitButton({ lineClaims, actingMemberId, hideWhenDisabled }: SplitButtonProps) {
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
    <LineActionButton
      label={t(isAnother ? 'split.splitAnother' : 'split.splitOne')}
      icon={Split}
      disabled={isDisabled}
      onPress={() => submitPlan(current => planSplit(current, actingMemberId))}
    />
  );
}
