import { useTranslation } from 'react-i18next';
import type { ScanFlow } from '../../hooks/scan/useScanFlow';
import { useIsOnline } from '../../hooks/useSession';
import type { ScanPage } from '../../types/scan';
import { AppText } from '../common/AppText';
import { PagePreview } from './PagePreview';
import { PageStrip } from './PageStrip';
import { PageTools } from './PageTools';
import { ReadButton } from './ReadButton';
import { ScanFailure } from './ScanFailure';
import { ScanLayout } from './ScanLayout';
import { TypeLinesButton } from './TypeLinesButton';

/** The captured pages, before a reading and after a failed one. `page` is the selected one. */
export function PageReviewView({ flow, page }: { flow: ScanFlow; page: ScanPage }) {
  const { t } = useTranslation('scan');
  const isOnline = useIsOnline();
  const { pages, selectedIndex, error } = flow;

  return (
    <ScanLayout
      footer={
        <>
          <ReadButton flow={flow} origin={page.origin} />
          {(error !== null || !isOnline) && <TypeLinesButton onPress={flow.typeLines} />}
        </>
      }
    >
      <ScanFailure error={error} />
      <PagePreview page={page} />
      {page.origin !== 'pdf' && (
        <AppText aria-live="polite" variant="secondary" color="onDarkSecondary" align="center">
          {t('pages.position', { pageNumber: selectedIndex + 1, pageCount: pages.length })}
        </AppText>
      )}
      {pages.length > 1 && <PageStrip flow={flow} />}
      <PageTools flow={flow} origin={page.origin} />
    </ScanLayout>
  );
}
