import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileText from 'lucide-react-native/icons/file-text';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { type StoredPageState, useStoredPage } from '../../hooks/scan/useStoredPage';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Button } from '../common/Button';
import { Spinner } from '../common/Spinner';
import { DarkNotice } from './DarkNotice';
import { ZoomableImage } from './ZoomableImage';

export function StoredPageView({ pageKey }: { pageKey: string }) {
  const page = useStoredPage(pageKey);
  if (page.status === 'image') {
    return <ZoomableImage uri={page.uri} onShare={page.sharePage} />;
  }
  return (
    <ScrollView contentContainerStyle={styles.centered}>
      <StoredPageNotice page={page} />
    </ScrollView>
  );
}

function StoredPageNotice({ page }: { page: Exclude<StoredPageState, { status: 'image' }> }) {
  const { t } = useTranslation(['scan', 'common']);
  const getErrorMessage = useErrorMessage();

  switch (page.status) {
    case 'loading':
      return <Spinner size="large" color="highlight" />;
    case 'pdf':
      return (
        <DarkNotice
          icon={FileText}
          title={t('pictures.pdf.title')}
          message={t('pictures.pdf.message')}
        >
          <Button label={t('pictures.pdf.open')} variant="highlight" onPress={page.sharePage} />
        </DarkNotice>
      );
    case 'failed':
      return (
        <DarkNotice
          icon={ImageOff}
          title={t('common:errorState.title')}
          message={getErrorMessage(page.error)}
        >
          <Button label={t('common:actions.retry')} variant="highlight" onPress={page.reloadPage} />
        </DarkNotice>
      );
    default:
      return (
        <DarkNotice
          icon={page.status === 'offline' ? CloudOff : ImageOff}
          title={t(`pictures.${page.status}.title`)}
          message={t(`pictures.${page.status}.message`)}
        />
      );
  }
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});
