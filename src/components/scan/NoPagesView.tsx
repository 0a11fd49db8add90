import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Images from 'lucide-react-native/icons/images';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import type { ErrorInfo } from '../../../domain/protocol/errors';
import type { ScanFlow } from '../../hooks/scan/useScanFlow';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { DarkNotice } from './DarkNotice';
import { ScanLayout } from './ScanLayout';
import { TileButton } from './TileButton';
import { TypeLinesButton } from './TypeLinesButton';

const ORIGINS = [
  { origin: 'camera', icon: Camera, labelKey: 'capture.takePhoto' },
  { origin: 'library', icon: Images, labelKey: 'sources.library' },
  { origin: 'pdf', icon: FileText, labelKey: 'sources.pdf' },
] as const;

const ICONS = { empty: ScanLine, cameraDenied: CameraOff, cameraFailed: CameraOff, refused: FileX };

function getReason(error: ErrorInfo | null): keyof typeof ICONS {
  switch (error?.code) {
    case undefined:
      return 'empty';
    case 'cameraPermissionDenied':
      return 'cameraDenied';
    case 'cameraUnavailable':
      return 'cameraFailed';
    default:
      return 'refused';
  }
}

/** Says why there is no page, and offers every way to get one. */
export function NoPagesView({ flow }: { flow: ScanFlow }) {
  const { t } = useTranslation(['scan', 'common']);
  const getErrorMessage = useErrorMessage();
  const reason = getReason(flow.captureError);

  return (
    <ScanLayout footer={<TypeLinesButton onPress={flow.typeLines} />}>
      <DarkNotice
        icon={ICONS[reason]}
        title={t(`capture.titles.${reason}`)}
        message={flow.captureError ? getErrorMessage(flow.captureError) : t('capture.advice')}
      >
        {reason === 'cameraDenied' && (
          <Button
            label={t('common:actions.openSettings')}
            variant="highlight"
            onPress={flow.openAppSettings}
          />
        )}
      </DarkNotice>
      <Row wrap>
        {ORIGINS.map(({ origin, icon, labelKey }) => (
          <TileButton
            key={origin}
            icon={icon}
            label={t(labelKey)}
            variant="translucent"
            onPress={() => flow.addPages(origin)}
          />
        ))}
      </Row>
    </ScanLayout>
  );
}
