import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NotPickedBillHeader } from '../../components/claim/NotPickedBillHeader';
import { NotPickedLineCard } from '../../components/claim/NotPickedLineCard';
import { UnavailableScreen } from '../../components/claim/UnavailableScreen';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import { IconText } from '../../components/common/IconText';
import { Screen } from '../../components/common/Screen';
import { ScreenList } from '../../components/common/ScreenList';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { spacing } from '../../constants/layout';
import { type NotPickedRow, useNotPickedRows } from '../../hooks/claim/useNotPickedRows';
import { useLiveTrip } from '../../hooks/useTripData';
import type { RootScreenProps } from '../../types/navigation';

export function NotPickedScreen({ route, navigation }: RootScreenProps<'NotPicked'>) {
  const { t } = useTranslation('claim');
  const { tripId } = route.params;
  useLiveTrip(tripId);
  const notPicked = useNotPickedRows(tripId);
  const title = t('notPicked.title');

  function renderRow({ item }: { item: NotPickedRow }) {
    if (item.type === 'bill') {
      return <NotPickedBillHeader tripId={tripId} bill={item.bill} amount={item.amount} />;
    }
    const lineKey = { tripId, billId: item.bill.id, lineId: item.lineBreakdown.line.id };
    return (
      <NotPickedLineCard
        lineBreakdown={item.lineBreakdown}
        currency={item.bill.currency}
        onPress={() => navigation.navigate('BillClaim', lineKey)}
      />
    );
  }

  if (!notPicked) {
    return <UnavailableScreen tripId={tripId} title={title} />;
  }
  if (notPicked.unitCount === 0) {
    return (
      <Screen header={<Header title={title} />}>
        <EmptyState
          illustration="done"
          title={t('notPicked.emptyTitle')}
          message={t('notPicked.emptyMessage')}
          primaryAction={{ label: t('missing.backToTrip'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const subtitle = t('notPicked.itemCount', { count: notPicked.unitCount });
  return (
    <Screen scrollable={false} header={<Header title={title} subtitle={subtitle} />}>
      <ScreenList
        data={notPicked.rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={renderRow}
        ListHeaderComponent={<SyncBanner tripId={tripId} />}
        ListFooterComponent={
          <IconText icon={Info} text={t('notPicked.note')} style={styles.note} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { justifyContent: 'center', paddingTop: spacing.lg, paddingHorizontal: spacing.xs },
});
