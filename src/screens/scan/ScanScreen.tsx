import { useTranslation } from 'react-i18next';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { TripUnavailable } from '../../components/home/TripUnavailable';
import { NoPagesView } from '../../components/scan/NoPagesView';
import { PageReviewView } from '../../components/scan/PageReviewView';
import { ScanProgressView } from '../../components/scan/ScanProgressView';
import { useScanFlow } from '../../hooks/scan/useScanFlow';
import { useTrip } from '../../hooks/useTripData';
import type { RootScreenProps, RootStackParamList } from '../../types/navigation';

export function ScanScreen({ route }: RootScreenProps<'Scan'>) {
  const { t } = useTranslation('scan');
  const { tripId } = route.params;
  const trip = useTrip(tripId);
  if (!trip) {
    return (
      <Screen header={<Header backButton="close" title={t('title')} />}>
        <TripUnavailable tripId={tripId} />
      </Screen>
    );
  }
  return <ScanContent {...route.params} />;
}

function ScanContent({ tripId, source }: RootStackParamList['Scan']) {
  const flow = useScanFlow(tripId, source);
  const selectedPage = flow.pages[flow.selectedIndex];

  if (flow.progress) {
    return <ScanProgressView tripId={tripId} pages={flow.pages} progress={flow.progress} />;
  }
  return selectedPage ? (
    <PageReviewView flow={flow} page={selectedPage} />
  ) : (
    <NoPagesView flow={flow} />
  );
}
