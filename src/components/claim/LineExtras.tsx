import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LineBreakdown } from '../../../domain/bills/lineBreakdown';
import type { TouchTracker } from '../../hooks/claim/touchTracker';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { useHeldDuringTouch } from '../../hooks/claim/useHeldDuringTouch';
import { useLineLayout } from '../../hooks/claim/useLineLayout';
import { ScaleIn } from '../common/ScaleIn';
import { ClaimedForYouNote } from './ClaimedForYouNote';
import { SplitButton } from './SplitButton';
import { SplitRow } from './SplitRow';

interface LineExtrasProps {
  lineBreakdown: LineBreakdown;
  actingMemberId: string;
  touchTracker: TouchTracker;
}

/** The rows that change a card's height. They wait while the user is tapping a line beneath. */
export function LineExtras({ lineBreakdown, actingMemberId, touchTracker }: LineExtrasProps) {
  const { line } = lineBreakdown;
  const { bill } = useBillScope();
  const layout = useLineLayout(line);
  const lineClaims = useHeldDuringTouch(lineBreakdown.lineClaims, touchTracker, line.position);
  const [initialGroupIds] = useState(() => lineClaims.splitGroups.map(group => group.id));

  return (
    <>
      {lineClaims.splitGroups.map(group => {
        const row = (
          <SplitRow key={group.id} line={line} group={group} actingMemberId={actingMemberId} />
        );
        return initialGroupIds.includes(group.id) ? (
          row
        ) : (
          <ScaleIn key={group.id} initialScale={0.95}>
            {row}
          </ScaleIn>
        );
      })}
      {bill.status === 'open' && layout.splitButton === 'inline' && (
        <View style={styles.splitAnother}>
          <SplitButton
            lineClaims={lineClaims}
            actingMemberId={actingMemberId}
            only="splitAnother"
          />
        </View>
      )}
      <ClaimedForYouNote lineClaims={lineClaims} />
    </>
  );
}

const styles = StyleSheet.create({
  splitAnother: { alignItems: 'flex-start' },
});
