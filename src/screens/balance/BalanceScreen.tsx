import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { BalanceList } from '../../components/balance/BalanceList';
import { EmptyState } from '../../components/common/EmptyState';
import { Header } from '../../components/common/Header';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { TripUnavailable } from '../../components/home/TripUnavailable';
import { useTripLedger } from '../../hooks/balance/useTripLedger';
import type { RootScreenProps } from '../../types/navigation';

export function BalanceScreen({ navigation, route }: RootScreenProps<'Balance'>) {
  const { t } = useTranslation('balance');
  const { tripId } = route.params;
  const ledger = useTripLedger(tripId);

  if (!ledger) {
    return (
      <Screen header={<Header title={t('title')} />}>
        <TripUnavailable tripId={tripId} />
      </Screen>
    );
  }
  if (ledger.bills.length === 0 && ledger.balances.payments.length === 0) {
    return (
      <Screen header={<Header title={t('title')} />}>
        <EmptyState
          illustration="receipt"
          title={t('empty.title')}
          message={t('empty.message')}
          primaryAction={{
            label: t('empty.addBill'),
            onPress: () => navigation.replace('AddBill', { tripId }),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      scrollable={false}
      header={
        <Header
          title={t('title')}
          trailing={
            <IconButton
              icon={Share2}
              label={t('actions.share')}
              onPress={() => navigation.navigate('TripSummary', { tripId })}
            />
          }
        />
      }
    >
      <BalanceList ledger={ledger} />
    </Screen>
  );
}
