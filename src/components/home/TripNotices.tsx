import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Hand from 'lucide-react-native/icons/hand';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import type { TripLedger } from '../../types/tripLedger';
import { RateNotices } from '../balance/RateNotices';
import { CountBadge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { UnsavedBillList } from '../editor/UnsavedBillList';
import { ScanDraftList } from '../scan/ScanDraftList';
import { SyncBanner } from '../sync/SyncBanner';

/** Everything above a trip's bills. Each part renders nothing when it does not apply. */
export function TripNotices({ ledger }: { ledger: TripLedger }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const tripId = ledger.trip.id;
  const { notPickedUnitCount } = ledger.balances;

  return (
    <View style={styles.notices}>
      <SyncBanner tripId={tripId} />
      {ledger.trip.status === 'archived' && (
        <Banner
          tone="info"
          icon={Archive}
          title={t('archived.title')}
          message={t('archived.message')}
        />
      )}
      {notPickedUnitCount > 0 && (
        <Banner
          tone="attention"
          icon={Hand}
          title={t('notPicked.title')}
          trailing={<CountBadge count={notPickedUnitCount} />}
          onPress={() => navigation.navigate('NotPicked', { tripId })}
        />
      )}
      <RateNotices ledger={ledger} />
      <UnsavedBillList tripId={tripId} />
      <ScanDraftList tripId={tripId} />
      {/* An empty last child adds a gap above the bills only when a notice precedes it. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.cardGap },
});
