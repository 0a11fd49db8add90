import ScanLine from 'lucide-react-native/icons/scan-line';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import type { Purchase } from '../../../domain/documents/purchase';
import { PACK_SCAN_COUNT } from '../../../domain/limits';
import { usePastPurchases } from '../../hooks/purchases/usePurchases';
import { useFormat } from '../../hooks/useFormat';
import { useTrips } from '../../hooks/useTripData';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionTitle } from '../common/SectionTitle';

export function PastPurchases() {
  const { t } = useTranslation('purchases');
  const { formatDateTime } = useFormat();
  const purchases = usePastPurchases();
  const trips = useTrips();
  if (purchases.length === 0) {
    return null;
  }

  function getTitle({ product, tripId, status }: Purchase): string {
    if (product === 'scans10') {
      return t('scans10.title', { scanCount: PACK_SCAN_COUNT });
    }
    if (tripId === null && status === 'paid') {
      return t('history.sparePass');
    }
    const tripName = trips?.find(trip => trip.id === tripId)?.name;
    return tripName ? t('history.passForTrip', { tripName }) : t('tripPass.title');
  }

  return (
    <>
      <SectionTitle title={t('history.title')} />
      <RowGroup>
        {purchases.map(purchase => (
          <ListRow
            key={purchase.id}
            accessible
            title={getTitle(purchase)}
            subtitle={t(`history.status.${purchase.status}`, {
              time: formatDateTime(purchase.createdAt),
            })}
            leading={
              <IconTile
                icon={purchase.product === 'tripPass' ? Ticket : ScanLine}
                tone={purchase.status === 'paid' ? 'accent' : 'neutral'}
                size={36}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
