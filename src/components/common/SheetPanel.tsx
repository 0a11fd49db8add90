import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';
import { useSheetAnimation } from '../../hooks/useSheetAnimation';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { KeyboardSafeView } from './KeyboardSafeView';
import { ToastViewport } from './ToastViewport';

export interface SheetPanelProps {
  visible: boolean;
  /** Asks the owner to set `visible` to false: close button, scrim, drag or Android's back. */
  onClose(): void;
  title: string;
  message?: string;
  /** Pinned beneath the content and above the keyboard. */
  footer?: ReactNode;
  /** Fills the window and leaves padding and scrolling to `children`, such as a FlashList. */
  fullHeight?: boolean;
  children?: ReactNode;
}

/** The scrim and the panel of a Sheet. */
export function SheetPanel({
  visible,
  onClose,
  title,
  message,
  footer,
  fullHeight,
  children,
}: SheetPanelProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const scrollProps = useScrollToFocusedInput();
  const { scrimStyle, panelStyle, onPanelLayout, dragGesture } = useSheetAnimation(
    visible,
    onClose,
  );

  return (
    // Focus events bubble through the React tree, and would scroll the screen behind the sheet.
    <View onFocus={event => event.stopPropagation()} style={styles.fill}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => onClose()}
          style={styles.fill}
        />
      </Animated.View>
      <KeyboardSafeView bottomInset={insets.bottom}>
        <View style={[styles.panelArea, { marginTop: insets.top }]}>
          <Animated.View
            onLayout={onPanelLayout}
            style={[
              styles.panel,
              fullHeight && styles.fill,
              { paddingBottom: insets.bottom },
              panelStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <AppText role="heading" variant="total" numberOfLines={3} style={styles.title}>
                  {title}
                </AppText>
              </View>
            </GestureDetector>
            <IconButton
              icon={X}
              label={t('actions.close')}
              color="textSecondary"
              onPress={onClose}
              style={styles.closeButton}
            />
            {fullHeight ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView
                {...scrollProps}
                tabIndex={0}
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                {!!message && (
                  <AppText color="textSecondary" style={styles.message}>
                    {message}
                  </AppText>
                )}
                {children}
              </ScrollView>
            )}
            {!!footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
          </Animated.View>
        </View>
      </KeyboardSafeView>
      {/* While closing, an empty view absorbs touches, so a double tap acts once. */}
      {visible ? (
        <ToastViewport position={{ top: insets.top }} />
      ) : (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  panelArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: spacing.xl,
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.cardGap,
    paddingHorizontal: spacing.xl,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.textDisabled,
  },
  title: { paddingRight: spacing.xxl },
  closeButton: { position: 'absolute', top: 15, right: spacing.cardGap },
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  message: { marginBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingTop: spacing.xs },
}));
