import { ScrollView } from 'react-native';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { useLineWithLostClaim } from '../../hooks/claim/useBreakdown';
import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { createThemedStyles } from '../../hooks/useTheme';
import { ScaleIn } from '../common/ScaleIn';
import { SyncBanner } from '../sync/SyncBanner';
import { LostUnitBanner } from './LostUnitBanner';

/** Sync and conflict notices. Beneath the list they stay in view and cause no layout shift. */
export function PinnedNotices() {
  const styles = useStyles();
  const { billKey } = useBillScope();
  const { isOnline, rejectedCount } = useSyncSummary(billKey);
  const lostLine = useLineWithLostClaim();
  if (isOnline && rejectedCount === 0 && !lostLine) {
    return null;
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      scrollsToTop={false}
      style={styles.area}
      contentContainerStyle={styles.content}
    >
      <SyncBanner {...billKey} />
      {lostLine && (
        <ScaleIn key={lostLine.line.id} initialScale={0.95}>
          <LostUnitBanner lineBreakdown={lostLine} />
        </ScaleIn>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  area: { flexGrow: 0, maxHeight: '70%', borderTopWidth: 1, borderTopColor: colors.border },
  content: {
    gap: spacing.cardGap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.cardGap,
  },
}));
