import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasSameParties } from '../../../domain/balances/payments';
import { spacing } from '../../constants/layout';
import type { BalanceListItem } from '../../hooks/balance/balanceListItems';
import type { Debt } from '../../hooks/balance/debts';
import { useBalanceList } from '../../hooks/balance/useBalanceList';
import { usePaymentActions } from '../../hooks/balance/usePaymentActions';
import { usePaymentLock } from '../../hooks/balance/usePaymentLock';
import type { TripLedger } from '../../types/tripLedger';
import { ScreenList } from '../common/ScreenList';
import { SectionTitle } from '../common/SectionTitle';
import { BalanceListFooter } from './BalanceListFooter';
import { BalanceListHeader } from './BalanceListHeader';
import { DebtCard } from './DebtCard';
import { DebtEntryRow } from './DebtEntryRow';
import { PartPaymentSheet } from './PartPaymentSheet';
import { PaymentCard } from './PaymentCard';

export function BalanceList({ ledger }: { ledger: TripLedger }) {
  const { t } = useTranslation('balance');
  const { view, debts, items, selectView, toggleItem } = useBalanceList(ledger);
  const { recordPayment, undoPayment } = usePaymentActions(ledger);
  const isLocked = usePaymentLock(ledger.balances.payments);
  const [partPaymentDebt, setPartPaymentDebt] = useState<Debt | null>(null);

  function renderContent(item: BalanceListItem) {
    switch (item.type) {
      case 'debt':
        return (
          <DebtCard
            ledger={ledger}
            debt={item.debt}
            isExpanded={item.isExpanded}
            isLocked={isLocked}
            onToggle={() => toggleItem(item.key)}
            onMarkPaid={() => recordPayment(item.debt)}
            onMarkPartPaid={() => setPartPaymentDebt(item.debt)}
          />
        );
      case 'entry':
        return (
          <DebtEntryRow
            ledger={ledger}
            entry={item.entry}
            isLast={item.isLast}
            isExpanded={item.isExpanded}
            onToggle={() => toggleItem(item.key)}
          />
        );
      case 'paidTitle':
        return <SectionTitle title={t('paidTitle')} />;
      case 'payment':
        return (
          <PaymentCard
            ledger={ledger}
            payment={item.payment}
            isLocked={isLocked}
            onUndo={() => undoPayment(item.payment)}
          />
        );
    }
  }

  return (
    <>
      <ScreenList
        data={items}
        renderItem={({ item }) => (
          <View style={item.type !== 'entry' && styles.spacedItem}>{renderContent(item)}</View>
        )}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        ItemSeparatorComponent={null}
        // Anchoring a row would scroll the list when the view changes and that row moves.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <BalanceListHeader
            ledger={ledger}
            view={view}
            debtCount={debts.length}
            onSelectView={selectView}
          />
        }
        ListFooterComponent={<BalanceListFooter ledger={ledger} debts={debts} />}
      />
      {partPaymentDebt && (
        <PartPaymentSheet
          ledger={ledger}
          debt={partPaymentDebt}
          openAmount={debts.find(debt => hasSameParties(debt, partPaymentDebt))?.amount ?? 0}
          onSubmit={recordPayment}
          onClosed={() => setPartPaymentDebt(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spacedItem: { paddingTop: spacing.cardGap },
});
