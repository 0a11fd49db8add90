import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ScaleIn } from './ScaleIn';
import { ToastStateContext } from './ToastProvider';

const TONE_ICONS = { success: CircleCheck, info: Info, error: TriangleAlert };

/** Screen and Sheet each render one, so that no footer, keyboard or sheet covers the toast. */
export function ToastViewport({ position }: { position: { top: number } | { bottom: number } }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const viewportId = useId();
  const { toast, hideToast, activeViewportId, registerViewport } = useRequiredContext(
    ToastStateContext,
    'ToastProvider',
  );
  useEffect(() => registerViewport(viewportId), [registerViewport, viewportId]);

  if (!toast || activeViewportId !== viewportId) {
    return null;
  }

  const { message, tone = 'success', action } = toast;
  const accentColor = tone === 'error' ? 'onDark' : 'highlight';

  function runAction() {
    hideToast();
    action?.onPress();
  }

  return (
    <ScaleIn
      role="status"
      initialScale={0.94}
      style={[styles.toast, tone === 'error' && styles.errorToast, position]}
    >
      <Icon icon={TONE_ICONS[tone]} color={accentColor} />
      <View style={styles.body}>
        <AppText variant="bodyMedium" color="onDark" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Button
            label={action.label}
            variant="text"
            size="small"
            color={accentColor}
            onPress={runAction}
          />
        )}
      </View>
      <IconButton
        icon={X}
        label={t('actions.dismiss')}
        color="onDarkSecondary"
        onPress={hideToast}
      />
    </ScaleIn>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: spacing.cardGap,
    padding: spacing.xs,
    paddingLeft: spacing.gutter,
    borderWidth: 1,
    borderRadius: radius.button,
    borderColor: colors.translucent,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  errorToast: { backgroundColor: colors.negativeSolid },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginLeft: spacing.cardGap,
  },
  message: { flexShrink: 1, paddingVertical: spacing.sm },
}));
