import { useNavigation } from '@react-navigation/native';
import Hand from 'lucide-react-native/icons/hand';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import type { DebtView } from '../../hooks/balance/debts';
import { useFormat } from '../../hooks/useFormat';
import type { TripLedger } from '../../types/tripLedger';
import { Banner } from '../common/Banner';
import { SectionTitle } from '../common/SectionTitle';
import { SegmentedControl } from '../common/SegmentedControl';
import { SyncBanner } from '../sync/SyncBanner';
import { BalanceBars } from './BalanceBars';
import { RateNotices } from './RateNotices';

const DEBT_VIEWS: readonly DebtView[] = ['direct', 'simplified'];

interface BalanceListHeaderProps {
  ledger: TripLedger;
  view: DebtView;
  debtCount: number;
  onSelectView(view: DebtView): void;
}

export function BalanceListHeader({
  ledger,
  view,
  debtCount,
  onSelectView,
}: BalanceListHeaderProps) {
  const { t } = useTranslation('balance');
  const { formatMoney } = useFormat();
  const navigation = useNavigation();
  const { id: tripId, homeCurrency } = ledger.trip;
  const { notPickedAmount } = ledger.balances;

  return (
    <View style={styles.header}>
      <SyncBanner tripId={tripId} />
      <RateNotices ledger={ledger} />
      <BalanceBars ledger={ledger} />
      {notPickedAmount !== 0 && (
        <Banner
          tone="attention"
          icon={Hand}
          title={t('notPicked.title', { amount: formatMoney(notPickedAmount, homeCurrency) })}
          message={t('notPicked.message')}
          onPress={() => navigation.navigate('NotPicked', { tripId })}
        />
      )}
      <SegmentedControl
        label={t('views.label')}
        options={DEBT_VIEWS.map(value => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={onSelectView}
      />
      {debtCount === 0 ? (
        <Banner tone="success" title={t('settled.title')} message={t('settled.message')} />
      ) : (
        <SectionTitle title={t(`debtCount.${view}`, { count: debtCount })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.cardGap },
});
