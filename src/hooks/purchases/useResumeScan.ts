import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { RootStackParamList } from '../../types/navigation';
import { canScan, useScanAllowance } from '../scan/useScanAllowance';
import type { PurchaseAttempt } from './usePurchaseActions';

/**
 * Returns to the scan that opened Purchases as soon as it is allowed. If the user's pass became a
 * credit they must read that first, so the hook returns the function for a button instead.
 */
export function useResumeScan(
  { tripId = '', resumeScanSource }: NonNullable<RootStackParamList['Purchases']>,
  attempt: PurchaseAttempt | null,
): (() => void) | null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const allowance = useScanAllowance(tripId);
  const canResume = resumeScanSource !== undefined && canScan(allowance);
  const needsConfirmation = attempt?.status === 'passCredited';
  const shouldResume =
    canResume && isFocused && attempt?.status !== 'running' && !needsConfirmation;

  function resumeScan(): void {
    // Without a Scan screen beneath it, `popTo` replaces this screen with one.
    navigation.dispatch(StackActions.popTo('Scan', { tripId, source: resumeScanSource }));
  }

  const resumeAutomatically = useEffectEvent(resumeScan);
  useEffect(() => {
    if (shouldResume) {
      resumeAutomatically();
    }
  }, [shouldResume]);

  return canResume && needsConfirmation ? resumeScan : null;
}
