import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Trip, type TripStatus, tripStatusSchema } from '../../../domain/documents/trip';
import type { ColorName } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { ScreenList } from '../common/ScreenList';
import { SectionTitle } from '../common/SectionTitle';
import { SyncBanner } from '../sync/SyncBanner';
import { TripCard } from './TripCard';

type TripListItem =
  | { type: 'sectionTitle'; key: TripStatus }
  | { type: 'trip'; key: string; trip: Trip; stripeColor: ColorName };

function getStripeColor(status: TripStatus, index: number): ColorName {
  if (status === 'archived') {
    return 'fieldBorder';
  }
  return index % 2 === 0 ? 'progress' : 'accent';
}

/** Lists the open trips and then the archived ones, each newest first. */
function buildItems(trips: readonly Trip[]): TripListItem[] {
  return tripStatusSchema.options.flatMap((status): TripListItem[] => {
    const tripItems = trips
      .filter(trip => trip.status === status)
      .sort((left, right) => right.createdAt - left.createdAt)
      .map((trip, index): TripListItem => {
        return { type: 'trip', key: trip.id, trip, stripeColor: getStripeColor(status, index) };
      });
    return tripItems.length > 0 ? [{ type: 'sectionTitle', key: status }, ...tripItems] : [];
  });
}

interface TripListProps {
  trips: readonly Trip[];
  onOpenTrip(tripId: string): void;
}

export function TripList({ trips, onOpenTrip }: TripListProps) {
  const { t } = useTranslation('trips');
  const { colors } = useTheme();
  const items = useMemo(() => buildItems(trips), [trips]);

  function renderItem({ item }: { item: TripListItem }) {
    return item.type === 'sectionTitle' ? (
      <SectionTitle title={t(`list.${item.key}`)} />
    ) : (
      <TripCard
        trip={item.trip}
        stripeColor={colors[item.stripeColor]}
        onPress={() => onOpenTrip(item.trip.id)}
      />
    );
  }

  return (
    <ScreenList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      ListHeaderComponent={SyncNotices}
      // The default keeps the scroll position, which hides a trip that arrives at the top.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

function SyncNotices() {
  return (
    <View style={styles.notices}>
      <SyncBanner />
      {/* An empty last child adds a gap above the trips only when a notice precedes it. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.cardGap },
});
