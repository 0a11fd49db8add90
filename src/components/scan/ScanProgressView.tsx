import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useIosAnnouncement } from '../../hooks/useIosAnnouncement';
import { useServices } from '../../hooks/useServices';
import type { ScanPage, ScanProgress } from '../../types/scan';
import { AppText } from '../common/AppText';
import { LiveRegion } from '../common/LiveRegion';
import { PagePreview } from './PagePreview';
import { ScanCostNote } from './ScanCostNote';
import { ScanLayout } from './ScanLayout';
import { ScanStep } from './ScanStep';

interface ScanProgressViewProps {
  tripId: string;
  pages: readonly ScanPage[];
  progress: ScanProgress;
}

export function ScanProgressView({ tripId, pages, progress }: ScanProgressViewProps) {
  const { t } = useTranslation('scan');
  const transport = useServices().mediaStore ? 'upload' : 'inline';
  const isReading = progress.step === 'reading';
  const pageIndex = isReading ? 0 : progress.pageIndex;
  const page = pages[pageIndex];
  const title = t(isReading ? 'progress.reading' : `progress.${transport}.title`);
  // The server reads all pages in one request, so no single page is "being read".
  const caption =
    isReading && pages.length > 1
      ? t('pages.count', { count: pages.length })
      : t('pages.position', { pageNumber: pageIndex + 1, pageCount: pages.length });
  useIosAnnouncement(title);

  return (
    <ScanLayout footer={<ScanCostNote tripId={tripId} />}>
      {page && <PagePreview page={page} isScanning style={styles.preview} />}
      <AppText variant="secondary" color="onDarkSecondary" align="center">
        {page?.origin === 'pdf' ? t('sources.pdf') : caption}
      </AppText>
      <LiveRegion style={styles.status}>
        <AppText role="heading" variant="title" color="onDark" align="center">
          {title}
        </AppText>
        <View style={styles.steps}>
          <ScanStep
            label={t(`progress.${transport}.${isReading ? 'done' : 'running'}`)}
            status={isReading ? 'done' : 'running'}
          />
          <ScanStep label={t('progress.readingStep')} status={isReading ? 'running' : 'waiting'} />
        </View>
      </LiveRegion>
    </ScanLayout>
  );
}

const styles = StyleSheet.create({
  preview: { maxHeight: 380, justifyContent: 'flex-end' },
  status: { alignItems: 'center', gap: spacing.lg, paddingTop: spacing.sm },
  steps: { maxWidth: '100%', gap: spacing.md },
});
