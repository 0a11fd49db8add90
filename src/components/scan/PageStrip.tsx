import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View } from 'react-native';
import { spacing } from '../../constants/layout';
import type { ScanFlow } from '../../hooks/scan/useScanFlow';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

const THUMBNAIL_WIDTH = 52;

/** The numbered thumbnails of a scan with several pages. */
export function PageStrip({ flow }: { flow: ScanFlow }) {
  const styles = useStyles();
  const { t } = useTranslation('scan');
  const { pages, selectedIndex } = flow;
  const scrollView = useRef<ScrollView>(null);

  const scrollToSelection = useCallback(() => {
    // Two thumbnails stay visible before the selected one.
    const x = Math.max(selectedIndex - 2, 0) * (THUMBNAIL_WIDTH + spacing.sm);
    scrollView.current?.scrollTo({ x });
  }, [selectedIndex]);
  useEffect(scrollToSelection, [scrollToSelection]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToSelection}
      style={styles.strip}
      contentContainerStyle={styles.thumbnails}
    >
      {pages.map((page, index) => (
        <Touchable
          key={page.id}
          role="tab"
          aria-label={t('pages.label', { pageNumber: index + 1 })}
          aria-selected={index === selectedIndex}
          onPress={() => flow.selectPage(index)}
          style={[styles.thumbnail, index === selectedIndex && styles.selected]}
        >
          <Image
            aria-hidden
            source={{ uri: page.file.uri }}
            resizeMethod="resize"
            style={styles.image}
          />
          <View style={styles.number}>
            <AppText variant="caption" color="onDark" allowFontScaling={false}>
              {index + 1}
            </AppText>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, radius }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  thumbnails: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    height: 66,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  selected: { borderColor: colors.highlight },
  image: { flex: 1, borderRadius: 8 },
  number: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.header,
  },
}));
