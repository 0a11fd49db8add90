import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Header } from '../../components/common/Header';
import { IconButton } from '../../components/common/IconButton';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { StoredPageView } from '../../components/scan/StoredPageView';
import { spacing } from '../../constants/layout';
import type { RootScreenProps } from '../../types/navigation';

export function BillPicturesScreen({ route }: RootScreenProps<'BillPictures'>) {
  const { imageKeys } = route.params;
  const { t } = useTranslation('scan');
  const [pageIndex, setPageIndex] = useState(0);
  const pageCount = imageKeys.length;
  const pageKey = imageKeys[pageIndex];

  function turnPage(offset: -1 | 1) {
    setPageIndex(index => (index + offset + pageCount) % pageCount);
  }

  return (
    <Screen
      background="header"
      scrollable={false}
      header={
        <Header
          onDark
          backButton="close"
          title={t('pictures.title')}
          subtitle={
            pageCount > 1
              ? t('pages.position', { pageNumber: pageIndex + 1, pageCount })
              : undefined
          }
          trailing={
            pageCount > 1 && (
              <Row style={styles.pageButtons}>
                <IconButton
                  icon={ChevronLeft}
                  label={t('pictures.previous')}
                  variant="translucent"
                  onPress={() => turnPage(-1)}
                />
                <IconButton
                  icon={ChevronRight}
                  label={t('pictures.next')}
                  variant="translucent"
                  onPress={() => turnPage(1)}
                />
              </Row>
            )
          }
        />
      }
    >
      {pageKey !== undefined && <StoredPageView key={pageKey} pageKey={pageKey} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pageButtons: { paddingRight: spacing.md },
});
