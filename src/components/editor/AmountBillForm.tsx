import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { AmountBillValues } from '../../forms/amountBillForm';
import { useAmountBillEditor } from '../../hooks/editor/useAmountBillEditor';
import type { OpenedBill } from '../../hooks/editor/useOpenedBill';
import { Header } from '../common/Header';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { SegmentedControl } from '../common/SegmentedControl';
import { AddByNameSheet } from '../members/AddByNameSheet';
import { AmountCard } from './AmountCard';
import { AmountDetailsCard } from './AmountDetailsCard';
import { AmountSplitBar } from './AmountSplitBar';
import { BillDetailSheets } from './BillDetailSheets';
import { BillNoticeBanner } from './BillNoticeBanner';
import { DiscardDraftButton } from './DiscardDraftButton';
import { MissingRateBanner } from './MissingRateBanner';
import { ParticipantCard } from './ParticipantCard';

export function AmountBillForm({ bill }: { bill: OpenedBill<AmountBillValues> }) {
  const { t } = useTranslation('editor');
  const editor = useAmountBillEditor(bill);
  const { form, values, details, lifecycle } = editor;
  const removeButton = lifecycle.stored ? (
    <IconButton icon={Trash} label={t('deleteBill.label')} onPress={lifecycle.deleteBill} />
  ) : (
    <DiscardDraftButton lifecycle={lifecycle} />
  );

  return (
    <Screen
      header={<Header title={t('titles.amount')} trailing={removeButton} />}
      footer={<AmountSplitBar editor={editor} />}
    >
      <BillNoticeBanner lifecycle={lifecycle} />
      <AmountCard editor={editor} />
      <MissingRateBanner details={details} />
      <AmountDetailsCard editor={editor} />
      <SegmentedControl
        label={t('split.mode')}
        options={[
          { value: 'equal', label: t('split.equal') },
          { value: 'custom', label: t('split.custom') },
        ]}
        value={values.splitMode}
        onChange={splitMode => form.setValues({ splitMode })}
      />
      <ParticipantCard editor={editor} />
      <BillDetailSheets details={details} />
      <AddByNameSheet
        tripId={bill.tripId}
        visible={editor.isAddByNameVisible}
        onClose={editor.closeAddByName}
      />
    </Screen>
  );
}
