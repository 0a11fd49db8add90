import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { type BillDraft, getFormTotal } from '../../forms/billDraft';
import { useBillDraftActions, useTypedBillDrafts } from '../../hooks/editor/useBillDrafts';
import { useConfirm } from '../../hooks/useConfirm';
import { useFormat } from '../../hooks/useFormat';
import { DraftCard } from '../common/DraftCard';

/** The trip's typed bills and edits that were never saved. Renders nothing if there are none. */
export function UnsavedBillList({ tripId }: { tripId: string }) {
  const drafts = useTypedBillDrafts(tripId);
  return drafts.length > 0 ? (
    <View style={styles.list}>
      {drafts.map(draft => (
        <UnsavedBillCard key={draft.billId} draft={draft} />
      ))}
    </View>
  ) : null;
}

function UnsavedBillCard({ draft }: { draft: BillDraft }) {
  const { tripId, billId, baseRevision, values } = draft;
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { formatMoney } = useFormat();
  const { removeDraft } = useBillDraftActions();
  const merchant = values.merchant.trim() || t('defaultMerchant');
  const total = formatMoney(getFormTotal(values), values.currency);
  const routeName = values.kind === 'receipt' ? 'BillEditor' : 'AmountBill';

  async function discardDraft() {
    const isConfirmed = await confirm({
      title: t('drafts.discardTitle'),
      message: t(baseRevision === null ? 'drafts.discardMessage' : 'drafts.discardEditMessage'),
      confirmLabel: t('common:actions.discard'),
      destructive: true,
    });
    if (isConfirmed) {
      removeDraft(billId);
    }
  }

  return (
    <DraftCard
      icon={PencilLine}
      title={merchant}
      subtitle={t(baseRevision === null ? 'drafts.newBill' : 'drafts.editedBill', { total })}
      discardLabel={t('drafts.discardNamed', { merchant })}
      onOpen={() => navigation.navigate(routeName, { tripId, billId })}
      onDiscard={discardDraft}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.cardGap },
});
