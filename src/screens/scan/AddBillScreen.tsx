import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { HeroHeader } from '../../components/common/HeroHeader';
import { Screen } from '../../components/common/Screen';
import { SectionTitle } from '../../components/common/SectionTitle';
import { TripUnavailable } from '../../components/home/TripUnavailable';
import { ScanAllowanceNote } from '../../components/scan/ScanAllowanceNote';
import { ScanDraftList } from '../../components/scan/ScanDraftList';
import { ScanOptionsCard } from '../../components/scan/ScanOptionsCard';
import { TypeOptionsCard } from '../../components/scan/TypeOptionsCard';
import { useTrip } from '../../hooks/useTripData';
import type { RootScreenProps } from '../../types/navigation';

export function AddBillScreen({ route }: RootScreenProps<'AddBill'>) {
  const { tripId } = route.params;
  const { t } = useTranslation('scan');
  const trip = useTrip(tripId);

  return (
    <Screen
      header={
        <HeroHeader backButton="close" subtitle={trip?.name}>
          <AppText role="heading" variant="title" color="onDark">
            {t('addBill.title')}
          </AppText>
          <ScanAllowanceNote tripId={tripId} />
        </HeroHeader>
      }
    >
      {trip ? (
        <>
          <ScanDraftList tripId={tripId} />
          <ScanOptionsCard tripId={tripId} />
          <SectionTitle
            title={t('addBill.typeIt')}
            trailing={<Badge label={t('addBill.alwaysFree')} tone="positive" />}
          />
          <TypeOptionsCard tripId={tripId} />
        </>
      ) : (
        <TripUnavailable tripId={tripId} />
      )}
    </Screen>
  );
}
