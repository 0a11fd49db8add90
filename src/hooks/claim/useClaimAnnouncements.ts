import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { getMemberUnits } from '../../../domain/claims/replayClaims';
import { selectBillBreakdown } from '../../store/claims/claimSelectors';
import { useAppStore } from '../useAppStore';
import { type ClaimChange, listClaimChanges } from '../../../domain/claims/claimChanges';
import { useBillFormat } from './useBillFormat';
import { useBillScope } from './useBillScope';
import { useLineName } from './useLineName';

/** Announces each claim on the bill to screen readers, without rendering the caller. */
export function useClaimAnnouncements(): void {
  const { t } = useTranslation('claim');
  const { billKey, ownMemberId } = useBillScope();
  const { formatMemberNames, formatUnits } = useBillFormat();
  const getLineName = useLineName();
  const store = useAppStore();
  const isFocused = useIsFocused();

  function describeChange({ lineBreakdown, kind, memberIds }: ClaimChange): string {
    const item = getLineName(lineBreakdown.line);
    if (memberIds.includes(ownMemberId)) {
      const units = formatUnits(getMemberUnits(lineBreakdown.lineClaims, ownMemberId));
      return t(`announce.${kind}Own`, { item, units });
    }
    const names = formatMemberNames(memberIds);
    return t(`announce.${kind}`, { item, names, count: memberIds.length });
  }

  const announceChanges = useEffectEvent((changes: ClaimChange[]) => {
    const [change] = changes;
    if (change) {
      AccessibilityInfo.announceForAccessibility(
        changes.length === 1
          ? describeChange(change)
          : t('announce.severalLines', { count: changes.length }),
      );
    }
  });

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const readLines = () => selectBillBreakdown(store.getState(), billKey)?.lines ?? [];
    let previousLines = readLines();
    return store.subscribe(() => {
      const lines = readLines();
      if (lines !== previousLines) {
        announceChanges(listClaimChanges(previousLines, lines));
        previousLines = lines;
      }
    });
  }, [store, billKey, isFocused]);
}
