import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import type { Debt } from '../../hooks/balance/debts';
import type { TripLedger } from '../../types/tripLedger';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { DebtCauses } from './DebtCauses';
import { TransferRow } from './TransferRow';

interface DebtCardProps {
  ledger: TripLedger;
  debt: Debt;
  /** The list continues an expanded card with a DebtEntryRow for each entry. */
  isExpanded: boolean;
  isLocked: boolean;
  onToggle(): void;
  onMarkPaid(): void;
  onMarkPartPaid(): void;
}

export function DebtCard({
  ledger,
  debt,
  isExpanded,
  isLocked,
  onToggle,
  onMarkPaid,
  onMarkPartPaid,
}: DebtCardProps) {
  const { t } = useTranslation('balance');
  return (
    <Card padding="horizontal" style={isExpanded && styles.expanded}>
      <View style={styles.transfer}>
        <TransferRow
          ledger={ledger}
          transfer={debt}
          phrase={debt.entries ? 'owes' : 'pays'}
          isLocked={isLocked}
          action={{ label: t('actions.markPaid'), variant: 'tint', onPress: onMarkPaid }}
          onEditAmount={onMarkPartPaid}
        />
      </View>
      {debt.entries && (
        <>
          <Divider />
          <DebtCauses
            ledger={ledger}
            entries={debt.entries}
            isExpanded={isExpanded}
            onToggle={onToggle}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  expanded: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  transfer: { paddingVertical: spacing.md },
});
