import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/layout';
import { usePasteSignInLink } from '../../hooks/auth/usePasteSignInLink';
import { Button } from '../common/Button';
import { FocusedStatusBar } from '../common/FocusedStatusBar';
import { HeroBackground } from '../common/HeroBackground';
import { Logo } from '../common/Logo';
import { Row } from '../common/Row';

/** Also draws the background of the whole screen. */
export function WelcomeHeader() {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const pasteSignInLink = usePasteSignInLink();
  return (
    <>
      <FocusedStatusBar onDark />
      <HeroBackground />
      <Row wrap justify="space-between" style={[styles.bar, { marginTop: insets.top }]}>
        <Logo />
        <Button
          label={t('links.paste')}
          icon={ClipboardPaste}
          variant="textOnDark"
          color="onDarkSecondary"
          size="small"
          onPress={pasteSignInLink}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.sm, paddingHorizontal: spacing.xl },
});
