import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Trip } from '../../../domain/documents/trip';
import { spacing } from '../../constants/layout';
import { useTripOverview } from '../../hooks/trips/useTripOverview';
import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useSession';
import { AppText } from '../common/AppText';
import { AvatarStack } from '../common/AvatarStack';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { TripCardBalance } from './TripCardBalance';

interface TripCardProps {
  trip: Trip;
  stripeColor: string;
  onPress(): void;
}

export function TripCard({ trip, stripeColor, onPress }: TripCardProps) {
  const { t } = useTranslation(['trips', 'common']);
  const { formatDayRange } = useFormat();
  const isOnline = useIsOnline();
  const overview = useTripOverview(trip.id);

  function getSubtitle(): string {
    if (!overview) {
      return isOnline ? t('common:loading') : t('card.notDownloaded');
    }
    const { dates } = overview;
    return dates ? formatDayRange(dates.firstDay, dates.lastDay) : t('card.noBills');
  }

  return (
    <Card stripeColor={stripeColor} onPress={onPress}>
      <Row wrap justify="space-between">
        <View style={styles.details}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {trip.name}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {getSubtitle()}
          </AppText>
          <View style={styles.members}>
            {overview && <AvatarStack members={overview.members} />}
          </View>
        </View>
        {overview && <TripCardBalance overview={overview} currency={trip.homeCurrency} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 1, flexBasis: 130 },
  members: { minHeight: 30, marginTop: spacing.xs, alignItems: 'flex-start' },
});
