import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import ImageIcon from 'lucide-react-native/icons/image';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { LineValues } from '../../forms/lineForm';
import type { ReceiptBillValues } from '../../forms/receiptBillForm';
import type { OpenedBill } from '../../hooks/editor/useOpenedBill';
import { useReceiptBillEditor } from '../../hooks/editor/useReceiptBillEditor';
import { Header } from '../common/Header';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { AdjustmentSheet } from './AdjustmentSheet';
import { BillDetailSheets } from './BillDetailSheets';
import { DiscardDraftButton } from './DiscardDraftButton';
import { ReceiptLineList } from './ReceiptLineList';
import { ReceiptTotalBar } from './ReceiptTotalBar';

export function ReceiptBillForm({ bill }: { bill: OpenedBill<ReceiptBillValues> }) {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<LineValues>>(null);
  const editor = useReceiptBillEditor(bill);
  const { imageKeys, currency } = editor.values;
  const { sheet, closeSheet, saveAdjustment, removeAdjustment } = editor.adjustmentEditing;
  const newBillTitle = t(editor.isScanDraft ? 'titles.scanned' : 'titles.typed');
  const showMismatch = useCallback(() => listRef.current?.scrollToTop({ animated: true }), []);

  return (
    <Screen
      scrollable={false}
      header={
        <Header
          title={bill.baseRevision === null ? newBillTitle : t('titles.edit')}
          trailing={
            <>
              <DiscardDraftButton lifecycle={editor.lifecycle} />
              {imageKeys.length > 0 && (
                <IconButton
                  icon={ImageIcon}
                  label={t('showReceipt')}
                  onPress={() => navigation.navigate('BillPictures', { imageKeys })}
                />
              )}
            </>
          }
        />
      }
      footer={<ReceiptTotalBar editor={editor} onShowMismatch={showMismatch} />}
    >
      <ReceiptLineList editor={editor} listRef={listRef} />
      <BillDetailSheets details={editor.details} />
      {sheet && (
        <AdjustmentSheet
          key={sheet.key}
          visible={sheet.visible}
          onClose={closeSheet}
          adjustment={sheet.adjustment}
          subtotal={editor.totals.subtotal}
          currency={currency}
          onSave={saveAdjustment}
          onRemove={sheet.isNew ? undefined : removeAdjustment}
        />
      )}
    </Screen>
  );
}
