import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useContext } from 'react';
import { ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BUTTON_OVERHANG } from '../../constants/layout';
import { useScrollToFocusedInput } from '../../hooks/useScrollToFocusedInput';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { KeyboardSafeView } from './KeyboardSafeView';
import { ToastViewport } from './ToastViewport';

interface ScreenProps {
  /** A Header or HeroHeader. It covers the top safe area and sets the status bar's style. */
  header?: ReactNode;
  /** Pinned beneath the content and above the keyboard. */
  footer?: ReactNode;
  /** When false, `children` fill the screen without padding: use it for a ScreenList. */
  scrollable?: boolean;
  background?: 'background' | 'card' | 'header';
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  scrollable = true,
  background = 'background',
  contentStyle,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const scrollProps = useScrollToFocusedInput();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors[background],
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <KeyboardSafeView bottomInset={bottomInset}>
        {header}
        <View style={[styles.fill, !footer && { marginBottom: bottomInset }]}>
          {scrollable ? (
            <ScrollView
              {...scrollProps}
              tabIndex={0}
              contentContainerStyle={[styles.scrollContent, contentStyle]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, contentStyle]}>{children}</View>
          )}
          <FocusedToastViewport bottomOffset={hasTabBar ? TAB_BUTTON_OVERHANG : 0} />
        </View>
        {!!footer && (
          <View
            style={[
              styles.footer,
              background === 'background' && styles.raisedFooter,
              { paddingBottom: bottomInset + spacing.md },
            ]}
          >
            {footer}
          </View>
        )}
      </KeyboardSafeView>
    </View>
  );
}

function FocusedToastViewport({ bottomOffset }: { bottomOffset: number }) {
  const isFocused = useIsFocused();
  return isFocused ? <ToastViewport position={{ bottom: bottomOffset }} /> : null;
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  fill: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.cardGap,
    padding: spacing.gutter,
    paddingBottom: spacing.gutter + TAB_BUTTON_OVERHANG,
  },
  footer: { gap: spacing.cardGap, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  raisedFooter: { backgroundColor: colors.card, boxShadow: `0 -2px 10px ${colors.shadow}` },
}));
