import { useTranslation } from 'react-i18next';
import type { Bill } from '../../../domain/documents/bill';
import { canManageBill } from '../../../domain/permissions';
import { useBillTitle } from '../../hooks/home/useBillTitle';
import { useOpenBill } from '../../hooks/home/useOpenBill';
import { useFormat } from '../../hooks/useFormat';
import type { TripLedger } from '../../types/tripLedger';
import { ListRow } from '../common/ListRow';
import { Sheet, type SheetControlProps } from '../common/Sheet';
import { BillKindTile } from '../home/BillKindTile';

interface MissingRateSheetProps extends SheetControlProps {
  ledger: TripLedger;
}

export function MissingRateSheet({ ledger, visible, onClose }: MissingRateSheetProps) {
  const { t } = useTranslation('balance');
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('missingRate.sheetTitle')}
      message={t('missingRate.sheetMessage', { currency: ledger.trip.homeCurrency })}
    >
      {ledger.balances.billsMissingRate.map(bill => (
        <MissingRateRow key={bill.id} ledger={ledger} bill={bill} onOpen={onClose} />
      ))}
    </Sheet>
  );
}

interface MissingRateRowProps {
  ledger: TripLedger;
  bill: Bill;
  onOpen(): void;
}

function MissingRateRow({ ledger, bill, onOpen }: MissingRateRowProps) {
  const { t } = useTranslation('balance');
  const { formatMoney, formatNameList } = useFormat();
  const getBillTitle = useBillTitle();
  const { openBill, openBillEditor } = useOpenBill(ledger.trip.id);
  const canEdit = canManageBill(ledger, ledger.ownMemberId, bill);
  const managerNames = ledger.members
    .filter(member => canManageBill(ledger, member.id, bill))
    .map(member => member.name);

  function openRow() {
    onOpen();
    if (canEdit) {
      openBillEditor(bill);
    } else {
      openBill(bill);
    }
  }

  return (
    <ListRow
      leading={<BillKindTile kind={bill.kind} size={40} />}
      title={`${getBillTitle(bill)} · ${formatMoney(bill.total, bill.currency)}`}
      subtitle={
        canEdit
          ? t('missingRate.enterCharge')
          : t('missingRate.managers', {
              names: formatNameList(managerNames),
              count: managerNames.length,
            })
      }
      onPress={openRow}
    />
  );
}
