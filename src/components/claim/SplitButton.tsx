import Split from 'lucide-react-native/icons/split';
import { useTranslation } from 'react-i18next';
import { planSplitAnother, planSplitOne } from '../../../domain/claims/planClaims';
import type { LineClaims } from '../../../domain/claims/replayClaims';
import { useSubmitClaimPlan } from '../../hooks/claim/useSubmitClaimPlan';
import { LineActionButton } from './LineActionButton';

const SPLIT_PLANNERS = { splitOne: planSplitOne, splitAnother: planSplitAnother };

type SplitAction = keyof typeof SPLIT_PLANNERS;

interface SplitButtonProps {
  lineClaims: LineClaims;
  actingMemberId: string;
  /** Renders nothing unless this is the available action. */
  only?: SplitAction;
}

function findSplitAction(lineClaims: LineClaims, memberId: string): SplitAction | null {
  if (planSplitOne(lineClaims, memberId)) {
    return 'splitOne';
  }
  return planSplitAnother(lineClaims, memberId) ? 'splitAnother' : null;
}

/** "Split one", or "Split another" for a member who is already in a split. */
export function SplitButton({ lineClaims, actingMemberId, only }: SplitButtonProps) {
  const { t } = useTranslation('claim');
  const submitPlan = useSubmitClaimPlan(lineClaims.lineId);
  const availableAction = findSplitAction(lineClaims, actingMemberId);
  if (only && only !== availableAction) {
    return null;
  }

  const action = availableAction ?? 'splitOne';
  return (
    <LineActionButton
      label={t(`split.${action}`)}
      icon={Split}
      disabled={availableAction === null}
      onPress={() => submitPlan(current => SPLIT_PLANNERS[action](current, actingMemberId))}
    />
  );
}
