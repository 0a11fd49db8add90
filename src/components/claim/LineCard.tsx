import { memo } from 'react';
import type { LineBreakdown } from '../../../domain/bills/lineBreakdown';
import type { TouchTracker } from '../../hooks/claim/touchTracker';
import { useLineBreakdown } from '../../hooks/claim/useBreakdown';
import { useLineName } from '../../hooks/claim/useLineName';
import { createThemedStyles } from '../../hooks/useTheme';
import { Card } from '../common/Card';
import { LineControls } from './LineControls';
import { LineExtras } from './LineExtras';
import { LineSyncMarker } from './LineSyncMarker';
import { LineTitle } from './LineTitle';

interface LineCardProps {
  lineId: string;
  actingMemberId: string;
  /** Draws attention to the card until the acting member has a part in it. */
  isHighlighted: boolean;
  touchTracker: TouchTracker;
  onOpenDetails(lineId: string): void;
  onShare(lineBreakdown: LineBreakdown): void;
}

/** Selects its own claims from the store, so a claim redraws no other card and not the list. */
export const LineCard = memo(function LineCardContent({
  lineId,
  actingMemberId,
  isHighlighted,
  touchTracker,
  onOpenDetails,
  onShare,
}: LineCardProps) {
  const styles = useStyles();
  const getLineName = useLineName();
  const lineBreakdown = useLineBreakdown(lineId);
  if (!lineBreakdown) {
    return null;
  }

  const { line, costs } = lineBreakdown;
  const lineName = getLineName(line);
  const isSelected = costs.some(cost => cost.memberId === actingMemberId);
  const recordTouch = () => touchTracker.recordTouch(line.position);

  return (
    <Card
      role="group"
      aria-label={lineName}
      padding="horizontal"
      selected={isSelected}
      onTouchStart={recordTouch}
      onTouchEnd={recordTouch}
      style={[styles.card, isHighlighted && !isSelected && styles.highlighted]}
    >
      <LineTitle line={line} lineName={lineName} onPress={onOpenDetails} />
      <LineControls
        lineBreakdown={lineBreakdown}
        lineName={lineName}
        actingMemberId={actingMemberId}
        onShare={() => onShare(lineBreakdown)}
      />
      <LineExtras
        key={lineId}
        lineBreakdown={lineBreakdown}
        actingMemberId={actingMemberId}
        touchTracker={touchTracker}
      />
      <LineSyncMarker lineId={lineId} />
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { paddingBottom: spacing.cardGap },
  highlighted: {
    boxShadow: `0 0 0 2px ${colors.attentionSolid}, 0 0 0 6px ${colors.attentionBorder}`,
  },
}));
