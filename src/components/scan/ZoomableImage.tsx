import Share from 'lucide-react-native/icons/share';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { spacing } from '../../constants/layout';
import { fitSize, type Size } from '../../hooks/scan/useFittedSize';
import { useZoom } from '../../hooks/scan/useZoom';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';

const BUTTON_ZOOM_FACTOR = 2;

export function ZoomableImage({ uri, onShare }: { uri: string; onShare(): void }) {
  const { t } = useTranslation(['scan', 'common']);
  const [frameSize, setFrameSize] = useState<Size>({ width: 0, height: 0 });
  // From `onLoad`, because `Image.getSize` rejects a data URI on Android.
  const [imageSize, setImageSize] = useState<Size>();
  const contentSize = imageSize
    ? fitSize(imageSize.width / imageSize.height, frameSize)
    : frameSize;
  const { gesture, contentStyle, scaleFromCenter } = useZoom({ frameSize, contentSize });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View onLayout={event => setFrameSize(event.nativeEvent.layout)} style={styles.frame}>
          <Animated.View style={[styles.fill, contentStyle]}>
            <Image
              accessible
              accessibilityLabel={t('pictures.imageLabel')}
              source={{ uri }}
              onLoad={event => setImageSize(event.nativeEvent.source)}
              resizeMode="contain"
              // Android would otherwise decode the image at the view's size, which blurs the zoom.
              resizeMethod="none"
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row justify="center" style={styles.tools}>
        <IconButton
          icon={ZoomOut}
          label={t('pictures.zoomOut')}
          variant="translucent"
          onPress={() => scaleFromCenter(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('pictures.zoomIn')}
          variant="translucent"
          onPress={() => scaleFromCenter(BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon={Share}
          label={t('common:actions.share')}
          variant="translucent"
          onPress={onShare}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  tools: { paddingVertical: spacing.md },
});
