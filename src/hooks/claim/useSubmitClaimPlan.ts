import { useTranslation } from 'react-i18next';
import { submitClaimPlan } from '../../store/claims/submitClaimPlan';
import type { ClaimPlanner } from '../../types/claim';
import { useAppDispatch } from '../useAppStore';
import { useToast } from '../useToast';
import { useBillScope } from './useBillScope';

/** Returns a function that applies a tap to `lineId`. It reports every failure in a toast. */
export function useSubmitClaimPlan(lineId: string) {
  const { t } = useTranslation('claim');
  const { billKey } = useBillScope();
  const dispatch = useAppDispatch();
  const { showToast, showError } = useToast();

  /** Without `refusalMessage`, a tap that the line no longer allows is ignored. */
  return async function submitPlan(planClaims: ClaimPlanner, refusalMessage?: string) {
    try {
      const outcome = await dispatch(submitClaimPlan({ ...billKey, lineId }, planClaims));
      if (outcome === 'forbidden') {
        showToast({ message: t('line.removalForbidden'), tone: 'info' });
      } else if (outcome === 'refused' && refusalMessage) {
        showToast({ message: refusalMessage, tone: 'info' });
      }
    } catch (error) {
      showError(error);
    }
  };
}
