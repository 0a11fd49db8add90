import FileText from 'lucide-react-native/icons/file-text';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { lightColors } from '../../constants/colors';
import { spacing } from '../../constants/layout';
import { useFittedSize } from '../../hooks/scan/useFittedSize';
import type { ScanPage } from '../../types/scan';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SweepLine } from './SweepLine';

const PAGE_RADIUS = 8;

interface PagePreviewProps {
  page: ScanPage;
  /** Tilts the page and sweeps a line over it. */
  isScanning?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Shows a page as large as the space left by its siblings allows. */
export function PagePreview({ page, isScanning = false, style }: PagePreviewProps) {
  const imageUri = page.origin === 'pdf' ? null : page.file.uri;
  const { fittedSize, onFrameLayout } = useFittedSize(imageUri);
  return (
    <View onLayout={onFrameLayout} style={[styles.frame, style]}>
      <View style={[styles.page, fittedSize, isScanning && styles.tilted]}>
        {imageUri ? (
          <Image aria-hidden source={{ uri: imageUri }} resizeMode="contain" style={styles.image} />
        ) : (
          <View style={styles.document}>
            <Icon icon={FileText} color="accent" size={48} strokeWidth={1.5} />
            <AppText
              variant="secondaryStrong"
              color="onHighlight"
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {page.file.name}
            </AppText>
          </View>
        )}
        {isScanning && <SweepLine distance={fittedSize.height} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: 160,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.xl,
  },
  page: { position: 'absolute' },
  tilted: { transform: [{ rotate: '-1.5deg' }] },
  image: { flex: 1, borderRadius: PAGE_RADIUS },
  document: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: PAGE_RADIUS,
    // Paper is white in both themes.
    backgroundColor: lightColors.card,
  },
});
