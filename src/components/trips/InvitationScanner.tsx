import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useInvitationScanner } from '../../hooks/trips/useInvitationScanner';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';

const FRAME_SIZE = 180;
const FRAME_CORNERS =
  'M2 40V20A18 18 0 0 1 20 2h20m100 0h20a18 18 0 0 1 18 18v20m0 100v20a18 18 0 0 1-18 18h-20m-100 0H20a18 18 0 0 1-18-18v-20';

/** A row that turns into the camera's view. The camera permission is asked for only then. */
export function InvitationScanner({ onCode }: { onCode(joinCode: string): void }) {
  const styles = useStyles();
  const { t } = useTranslation(['trips', 'errors', 'common']);
  const { colors } = useTheme();
  const { QrScanner, operatingSystem } = useServices();
  const scanner = useInvitationScanner(onCode);

  if (scanner.status === 'idle') {
    return (
      <Card onPress={scanner.startScanning} style={styles.startCard}>
        <IconTile icon={ScanQrCode} size={72} />
        <View>
          <AppText variant="heading" color="accentText" align="center">
            {t('scanner.start')}
          </AppText>
          <AppText variant="secondary" color="textSecondary" align="center">
            {t('scanner.startHint')}
          </AppText>
        </View>
      </Card>
    );
  }
  if (scanner.status !== 'scanning') {
    const retry = { label: t('common:actions.retry'), onPress: scanner.startScanning };
    const openSettings = {
      label: t('common:actions.openSettings'),
      onPress: () => operatingSystem.openAppSettings(),
    };
    return (
      <Banner
        tone="attention"
        icon={CameraOff}
        title={t('scanner.failed')}
        message={t(`errors:${scanner.status}`)}
        actions={scanner.status === 'cameraPermissionDenied' ? [openSettings, retry] : [retry]}
      />
    );
  }
  return (
    <View style={styles.scanner}>
      <Row style={styles.caption}>
        <AppText aria-live="polite" variant="secondaryStrong" color="onDark" style={styles.hint}>
          {t(scanner.hasSeenOtherCode ? 'scanner.notAnInvitation' : 'scanner.hint')}
        </AppText>
        <IconButton
          icon={X}
          label={t('scanner.stop')}
          variant="textOnDark"
          onPress={scanner.stopScanning}
        />
      </Row>
      <View style={styles.viewfinder}>
        <QrScanner onScan={scanner.handleScan} onError={scanner.handleCameraError} />
        <View aria-hidden style={styles.frame}>
          <Svg width={FRAME_SIZE} height={FRAME_SIZE}>
            <Path
              d={FRAME_CORNERS}
              fill="none"
              stroke={colors.highlight}
              strokeWidth={4}
              strokeLinecap="round"
            />
          </Svg>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  startCard: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xxl },
  scanner: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.header },
  viewfinder: { height: 250, alignItems: 'center', justifyContent: 'center' },
  frame: { pointerEvents: 'none' },
  caption: { padding: spacing.xs, paddingLeft: spacing.gutter },
  hint: { flex: 1 },
}));
