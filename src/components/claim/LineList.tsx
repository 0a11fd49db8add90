import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import type { LineBreakdown } from '../../../domain/bills/lineBreakdown';
import type { Line } from '../../../domain/documents/bill';
import { createTouchTracker } from '../../hooks/claim/touchTracker';
import { useBillLines } from '../../hooks/claim/useBreakdown';
import { useSheetState } from '../../hooks/claim/useSheetState';
import { ScreenList } from '../common/ScreenList';
import { LineCard } from './LineCard';
import { LineDetailsSheet } from './LineDetailsSheet';
import { LineListFooter } from './LineListFooter';
import { LineListHeader } from './LineListHeader';
import { ShareLineSheet } from './ShareLineSheet';

/** From 0 at the top of the list to 1 at its bottom. */
const HIGHLIGHT_VIEW_POSITION = 0.3;

interface LineListProps {
  actingMemberId: string;
  /** The list opens at this line. */
  highlightedLineId?: string;
}

function getLineId(line: Line): string {
  return line.id;
}

export function LineList({ actingMemberId, highlightedLineId }: LineListProps) {
  const lines = useBillLines();
  const list = useRef<FlashListRef<Line>>(null);
  const [touchTracker] = useState(createTouchTracker);
  const detailsSheet = useSheetState<string>();
  const shareSheet = useSheetState<LineBreakdown>();

  function scrollToHighlightedLine() {
    const item = lines?.find(line => line.id === highlightedLineId);
    if (item) {
      list.current?.scrollToItem({ item, viewPosition: HIGHLIGHT_VIEW_POSITION, animated: false });
    }
  }

  const renderLine = useCallback(
    ({ item }: { item: Line }) => (
      <LineCard
        lineId={item.id}
        actingMemberId={actingMemberId}
        isHighlighted={item.id === highlightedLineId}
        touchTracker={touchTracker}
        onOpenDetails={detailsSheet.openSheet}
        onShare={shareSheet.openSheet}
      />
    ),
    [actingMemberId, highlightedLineId, touchTracker, detailsSheet.openSheet, shareSheet.openSheet],
  );

  return (
    <>
      <ScreenList
        ref={list}
        data={lines}
        keyExtractor={getLineId}
        renderItem={renderLine}
        onLoad={scrollToHighlightedLine}
        ListHeaderComponent={LineListHeader}
        ListFooterComponent={LineListFooter}
      />
      {detailsSheet.subject !== null && (
        <LineDetailsSheet
          lineId={detailsSheet.subject}
          visible={detailsSheet.visible}
          onClose={detailsSheet.closeSheet}
          onChoosePeople={shareSheet.openSheet}
        />
      )}
      {shareSheet.subject !== null && (
        <ShareLineSheet
          lineBreakdown={shareSheet.subject}
          visible={shareSheet.visible}
          onClose={shareSheet.closeSheet}
        />
      )}
    </>
  );
}
