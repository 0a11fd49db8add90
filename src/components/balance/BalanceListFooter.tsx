import { useNavigation } from '@react-navigation/native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canManagePayment } from '../../../domain/permissions';
import { spacing } from '../../constants/layout';
import type { Debt } from '../../hooks/balance/debts';
import type { TripLedger } from '../../types/tripLedger';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { BankRatesFootnote, Footnote } from './Footnote';

interface BalanceListFooterProps {
  ledger: TripLedger;
  debts: readonly Debt[];
}

export function BalanceListFooter({ ledger, debts }: BalanceListFooterProps) {
  const { t } = useTranslation('balance');
  const navigation = useNavigation();
  const canManage = (debt: Debt) => canManagePayment(ledger, ledger.ownMemberId, debt);
  return (
    <View style={styles.footer}>
      {debts.some(canManage) && <Footnote icon={Pencil} text={t('footnotes.partPayment')} />}
      {!debts.every(canManage) && <Footnote icon={Users} text={t('footnotes.partiesOnly')} />}
      <Card padding="horizontal" style={styles.summaryCard}>
        <ListRow
          leading={<IconTile icon={ChartPie} tone="info" />}
          title={t('summary.title')}
          subtitle={t('summary.description')}
          onPress={() => navigation.navigate('TripSummary', { tripId: ledger.trip.id })}
          style={styles.summaryRow}
        />
      </Card>
      <BankRatesFootnote ledger={ledger} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.cardGap, paddingTop: spacing.cardGap },
  summaryCard: { marginTop: spacing.cardGap },
  summaryRow: { paddingVertical: spacing.md },
});
