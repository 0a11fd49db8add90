import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type { Trip } from '../../../domain/documents/trip';
import { lightColors } from '../../constants/colors';
import { radius, spacing } from '../../constants/layout';
import { useInvitation } from '../../hooks/trips/useInvitation';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { HeroBackground } from '../common/HeroBackground';
import { Row } from '../common/Row';

const QR_SIZE = 160;
const COMPACT_QR_SIZE = 124;
const CODE_LETTER_SPACING = 5;

export function InvitationCard({ trip }: { trip: Trip }) {
  const { t } = useTranslation('trips');
  const { link, copyCode, copyLink, shareInvitation } = useInvitation(trip);
  const qrSize = useIsShortWindow() ? COMPACT_QR_SIZE : QR_SIZE;
  return (
    <View style={styles.card}>
      <HeroBackground />
      {/* Dark on white in both themes, with a quiet zone: scanners need both. */}
      <View accessible role="img" aria-label={t('invite.qrLabel')} style={styles.qrCode}>
        <QRCode value={link} size={qrSize} color={lightColors.header} />
      </View>
      <View
        accessible
        role="group"
        aria-label={t('invite.spokenCode', { characters: [...trip.joinCode].join(' ') })}
      >
        <AppText variant="secondary" color="onDarkSecondary" align="center">
          {t('invite.codeCaption')}
        </AppText>
        <AppText
          variant="balance"
          color="onDark"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={false}
          style={styles.code}
        >
          {trip.joinCode}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('invite.share')}
          icon={Share2}
          variant="highlight"
          onPress={shareInvitation}
        />
        <Row wrap>
          <Button
            label={t('invite.copyCode')}
            icon={Copy}
            variant="translucent"
            size="small"
            onPress={copyCode}
            style={styles.copyButton}
          />
          <Button
            label={t('invite.copyLink')}
            icon={Link}
            variant="translucent"
            size="small"
            onPress={copyLink}
            style={styles.copyButton}
          />
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.gutter,
    padding: spacing.lg,
    paddingTop: 24,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  qrCode: {
    alignSelf: 'center',
    padding: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: lightColors.card,
  },
  // The padding balances the letter spacing after the last character.
  code: { fontSize: 36, letterSpacing: CODE_LETTER_SPACING, paddingLeft: CODE_LETTER_SPACING },
  buttons: { gap: spacing.sm },
  copyButton: { flexGrow: 1 },
});
