import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import Files from 'lucide-react-native/icons/files';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { canScan, useScanAllowance } from '../../hooks/scan/useScanAllowance';
import { useScanDrafts } from '../../hooks/scan/useScanDrafts';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useIsOnline } from '../../hooks/useSession';
import type { CaptureSource } from '../../types/navigation';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Illustration } from '../common/Illustration';
import { Row } from '../common/Row';
import { TileButton } from './TileButton';

const MIN_ILLUSTRATED_WINDOW_HEIGHT = 780;

const SECONDARY_SOURCES = [
  { source: 'pages', icon: Files },
  { source: 'library', icon: Images },
  { source: 'pdf', icon: FileText },
] as const;

export function ScanOptionsCard({ tripId }: { tripId: string }) {
  const { t } = useTranslation('scan');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const allowance = useScanAllowance(tripId);
  const isShortWindow = useIsShortWindow(MIN_ILLUSTRATED_WINDOW_HEIGHT);
  const hasDrafts = useScanDrafts(tripId).length > 0;
  // The illustration must not push the typing options out of view.
  const hasIllustration = isOnline && !isShortWindow && !hasDrafts;

  function startScan(source: CaptureSource) {
    if (canScan(allowance)) {
      navigation.navigate('Scan', { tripId, source });
    } else {
      navigation.navigate('Purchases', { tripId, resumeScanSource: source });
    }
  }

  return (
    <Card style={styles.card}>
      {hasIllustration && (
        <>
          <Illustration name="receipt" />
          <AppText color="textSecondary" align="center">
            {t('addBill.scanMessage')}
          </AppText>
        </>
      )}
      {!isOnline && (
        <Banner
          tone="attention"
          icon={CloudOff}
          title={t('offline.title')}
          message={t('offline.typeInstead')}
        />
      )}
      <Button
        label={t('sources.camera')}
        icon={Camera}
        disabled={!isOnline}
        onPress={() => startScan('camera')}
      />
      <Row wrap>
        {SECONDARY_SOURCES.map(({ source, icon }) => (
          <TileButton
            key={source}
            icon={icon}
            label={t(`sources.${source}`)}
            variant="tint"
            disabled={!isOnline}
            onPress={() => startScan(source)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.cardGap },
});
