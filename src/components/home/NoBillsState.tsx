import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { TripLedger } from '../../types/tripLedger';
import { EmptyState } from '../common/EmptyState';

export function NoBillsState({ ledger }: { ledger: TripLedger }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isAlone = ledger.members.length === 1;
  return (
    <EmptyState
      illustration="receipt"
      title={t('empty.title')}
      message={t(isAlone ? 'empty.messageAlone' : 'empty.message')}
      primaryAction={{
        label: t('empty.addFirstBill'),
        onPress: () => navigation.navigate('AddBill', { tripId: ledger.trip.id }),
      }}
    />
  );
}
