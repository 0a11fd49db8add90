import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useUser } from '../../hooks/useSession';
import { AppText } from '../common/AppText';
import { Button, type ButtonAction } from '../common/Button';
import { HeroHeader } from '../common/HeroHeader';
import { Logo } from '../common/Logo';
import { Row } from '../common/Row';

interface TripsHeaderProps {
  /** Omitted while the empty state shows the same buttons. */
  actions?: { join: ButtonAction; newTrip: ButtonAction };
}

export function TripsHeader({ actions }: TripsHeaderProps) {
  const { t } = useTranslation('trips');
  const user = useUser();
  return (
    <HeroHeader backButton="none">
      <Logo />
      <Row wrap gap={spacing.md} justify="space-between" style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText color="onDarkSecondary" numberOfLines={1} maxFontSizeMultiplier={1.5}>
            {t('list.greeting', { name: user?.displayName })}
          </AppText>
          <AppText role="heading" variant="title" color="onDark">
            {t('list.title')}
          </AppText>
        </View>
        {actions && (
          <Row wrap style={styles.buttons}>
            <Button {...actions.join} icon={QrCode} variant="translucent" size="small" />
            <Button {...actions.newTrip} variant="highlight" size="small" />
          </Row>
        )}
      </Row>
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  titleRow: { marginTop: spacing.lg, alignItems: 'flex-end' },
  titles: { flexGrow: 1, flexBasis: 150, gap: spacing.xs },
  buttons: { maxWidth: '100%' },
});
