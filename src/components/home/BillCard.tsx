import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getBillTotals, getMemberTotal } from '../../../domain/bills/billTotals';
import { countNotPickedUnits } from '../../../domain/bills/notPicked';
import type { Bill } from '../../../domain/documents/bill';
import type { BillData } from '../../../domain/documents/tripData';
import { spacing } from '../../constants/layout';
import { useBillTitle } from '../../hooks/home/useBillTitle';
import { useFormat } from '../../hooks/useFormat';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { AmountColumns } from '../balance/AmountColumns';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { BillKindTile } from './BillKindTile';
import { BillMarkers } from './BillMarkers';

interface BillCardProps {
  billData: BillData;
  payerName: string;
  ownMemberId: string;
  isRateMissing: boolean;
  onOpen(bill: Bill): void;
}

export const BillCard = memo(function BillCardContent({
  billData,
  payerName,
  ownMemberId,
  isRateMissing,
  onOpen,
}: BillCardProps) {
  const { t } = useTranslation('home');
  const { formatAmount, formatMoney } = useFormat();
  const getBillTitle = useBillTitle();
  const isNarrowWindow = useIsNarrowWindow();
  const { bill, shares } = billData;
  const notPickedCount = countNotPickedUnits(billData);

  function describePayer(): string {
    const payer = bill.payerMemberId === ownMemberId ? 'you' : 'member';
    return shares.length > 1
      ? t(`bill.paidAndSplit.${payer}`, { name: payerName, participantCount: shares.length })
      : t(`bill.paid.${payer}`, { name: payerName });
  }

  function describeOwnPart(): string {
    const ownTotal = getMemberTotal(billData, ownMemberId);
    if (ownTotal !== 0) {
      return t('bill.ownPart', { amount: formatAmount(ownTotal, bill.currency) });
    }
    return t(notPickedCount > 0 ? 'bill.nothingPicked' : 'bill.noPart');
  }

  return (
    <Card onPress={() => onOpen(bill)} style={styles.card}>
      <View style={styles.row}>
        {!isNarrowWindow && <BillKindTile kind={bill.kind} />}
        <View style={styles.details}>
          <AmountColumns
            title={getBillTitle(bill)}
            subtitle={describePayer()}
            amount={formatMoney(bill.total, bill.currency)}
            amountNote={describeOwnPart()}
          />
          <BillMarkers billData={billData} isRateMissing={isRateMissing} />
        </View>
      </View>
      {notPickedCount > 0 && (
        // The key keeps a recycled card from animating between two bills' values.
        <ProgressBar
          key={bill.id}
          value={getBillTotals(billData).progress}
          max={1}
          label={t('bill.progress')}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  details: { flex: 1, justifyContent: 'center' },
});
