import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { type SyncScope, useRemovedTrips, useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { Banner } from '../common/Banner';
import { IconText } from '../common/IconText';
import { LiveRegion } from '../common/LiveRegion';

/** Renders nothing while all is well. Without a `tripId` it also reports removals from trips. */
export function SyncBanner(scope: SyncScope) {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { isOnline, rejectedCount, offlineChangeCount } = useSyncSummary(scope);
  const { removedTrips, acknowledgeRemoval } = useRemovedTrips();
  const shownRemovedTrips = scope.tripId ? [] : removedTrips;
  if (isOnline && rejectedCount === 0 && shownRemovedTrips.length === 0) {
    return null;
  }

  const offlineText =
    offlineChangeCount > 0 ? t('offlineWithChanges', { count: offlineChangeCount }) : t('offline');
  return (
    <View style={styles.container}>
      {!isOnline && (
        <LiveRegion role="status" style={styles.offlineNote}>
          <IconText icon={WifiOff} text={offlineText} />
        </LiveRegion>
      )}
      {rejectedCount > 0 && (
        <Banner
          tone="error"
          icon={CloudOff}
          title={t('rejectedCount', { count: rejectedCount })}
          onPress={() => navigation.navigate('UnsyncedChanges')}
        />
      )}
      {shownRemovedTrips.map(trip => (
        <Banner
          key={trip.id}
          tone="info"
          title={t('removed.title', { tripName: trip.name })}
          message={t('removed.message')}
          actions={[{ label: t('removed.dismiss'), onPress: () => acknowledgeRemoval(trip.id) }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.cardGap },
  offlineNote: { paddingHorizontal: spacing.xs },
});
