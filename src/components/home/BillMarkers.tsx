import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getBillTotals } from '../../../domain/bills/billTotals';
import type { BillData } from '../../../domain/documents/tripData';
import { spacing } from '../../constants/layout';
import { useBillSyncStatus } from '../../hooks/home/useBillSyncStatus';
import { Badge } from '../common/Badge';
import { Row } from '../common/Row';
import { SyncMarker } from '../sync/SyncMarker';

interface BillMarkersProps {
  billData: BillData;
  isRateMissing: boolean;
}

export function BillMarkers({ billData, isRateMissing }: BillMarkersProps) {
  const { t } = useTranslation('home');
  const { bill } = billData;
  const syncStatus = useBillSyncStatus(bill.id);
  const { hasMismatch } = getBillTotals(billData);
  const isClosed = bill.status === 'closed';
  if (!hasMismatch && !isRateMissing && !isClosed && syncStatus === 'synced') {
    return null;
  }

  return (
    <Row wrap gap={6} style={styles.markers}>
      {hasMismatch && <Badge tone="negative" icon={TriangleAlert} label={t('markers.mismatch')} />}
      {isRateMissing && <Badge icon={Landmark} label={t('markers.rateMissing')} />}
      {isClosed && <Badge tone="neutral" icon={Lock} label={t('markers.closed')} />}
      <SyncMarker status={syncStatus} />
    </Row>
  );
}

const styles = StyleSheet.create({
  markers: { marginTop: spacing.sm },
});
