import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, TAB_BUTTON_OVERHANG } from '../../constants/layout';

/** A FlashList with a Screen's padding and card gaps. Put it in `<Screen scrollable={false}>`. */
export function ScreenList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={CardGap}
      {...props}
    />
  );
}

function CardGap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: { padding: spacing.gutter, paddingBottom: spacing.gutter + TAB_BUTTON_OVERHANG },
  gap: { height: spacing.cardGap },
});
