import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import type { RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LineValues } from '../../forms/lineForm';
import type { ReceiptBillEditor } from '../../hooks/editor/useReceiptBillEditor';
import { useScrollToItem } from '../../hooks/editor/useScrollToItem';
import { ScreenList } from '../common/ScreenList';
import { CardSegment } from './CardSegment';
import { LineEditor } from './LineEditor';
import { LineRow } from './LineRow';
import { ReceiptListFooter } from './ReceiptListFooter';
import { ReceiptListHeader } from './ReceiptListHeader';

/** The key and the item type of the open line, so that FlashList moves one mounted LineEditor. */
const EDITOR_ITEM = 'line-editor';

/** FlashList would anchor the scroll position to EDITOR_ITEM, and jump whenever it moves. */
const SCROLL_ANCHORING = { disabled: true };

interface ReceiptLineListProps {
  editor: ReceiptBillEditor;
  listRef: RefObject<FlashListRef<LineValues> | null>;
}

export function ReceiptLineList({ editor, listRef }: ReceiptLineListProps) {
  const { values, lineEditing } = editor;
  const { activeLine } = lineEditing;
  const isActive = (line: LineValues) => line.id === activeLine?.lineId;
  const activeIndex = values.lines.findIndex(isActive);
  const { viewportProps, headerProps, itemProps } = useScrollToItem(
    listRef,
    activeIndex < 0 ? null : activeIndex,
    activeLine,
  );

  function renderLine({ item: line, index }: ListRenderItemInfo<LineValues>) {
    const lineProps = { line, currency: values.currency };
    if (!isActive(line)) {
      return <LineRow {...lineProps} isFirst={index === 0} onOpen={lineEditing.openLine} />;
    }
    return (
      <CardSegment isFirst={index === 0} isHighlighted>
        <View {...itemProps}>
          <LineEditor
            {...lineProps}
            lineEditing={lineEditing}
            warning={editor.getDroppedClaimsWarning(line)}
          />
        </View>
      </CardSegment>
    );
  }

  return (
    <View {...viewportProps} style={styles.viewport}>
      <ScreenList
        ref={listRef}
        data={values.lines}
        keyExtractor={line => (isActive(line) ? EDITOR_ITEM : line.id)}
        getItemType={line => (isActive(line) ? EDITOR_ITEM : 'line')}
        renderItem={renderLine}
        ItemSeparatorComponent={null}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        ListHeaderComponent={
          <View {...headerProps}>
            <ReceiptListHeader editor={editor} />
          </View>
        }
        ListFooterComponent={<ReceiptListFooter editor={editor} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
