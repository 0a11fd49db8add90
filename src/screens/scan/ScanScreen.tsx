import { NoPagesView } from '../../components/scan/NoPagesView';
import { PageReviewView } from '../../components/scan/PageReviewView';
import { ScanProgressView } from '../../components/scan/ScanProgressView';
import { useScanFlow } from '../../hooks/scan/useScanFlow';
import type { RootScreenProps } from '../../types/navigation';

export function ScanScreen({ route }: RootScreenProps<'Scan'>) {
  const { tripId, source } = route.params;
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
