import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useBillActions } from '../../hooks/claim/useBillActions';
import { useBillScope } from '../../hooks/claim/useBillScope';
import { useFormat } from '../../hooks/useFormat';
import { useIosAnnouncement } from '../../hooks/useIosAnnouncement';
import { useTranslationLanguage } from '../../hooks/useSession';
import { Banner } from '../common/Banner';
import { SectionTitle } from '../common/SectionTitle';
import { BillNotices } from './BillNotices';

export function LineListHeader() {
  const { t } = useTranslation(['claim', 'common']);
  const { bill, canManage } = useBillScope();
  const { reopenBill } = useBillActions();
  const { getLanguageName } = useFormat();
  const userLanguage = useTranslationLanguage();
  const isClosed = bill.status === 'closed';
  useIosAnnouncement(isClosed ? t('notices.closedTitle') : undefined);

  return (
    <View style={styles.header}>
      <BillNotices />
      {isClosed && (
        <Banner
          tone="info"
          icon={Lock}
          title={t('notices.closedTitle')}
          message={t(canManage ? 'notices.closedManager' : 'notices.closedMember')}
          actions={canManage ? [{ label: t('menu.reopen'), onPress: reopenBill }] : []}
        />
      )}
      {bill.language !== null && bill.language !== userLanguage && (
        <SectionTitle
          icon={Languages}
          title={t('common:translatedFrom', { language: getLanguageName(bill.language) })}
          style={styles.translationNote}
        />
      )}
      {/* An empty last child adds the gap above the first line only when there is a notice. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.cardGap },
  translationNote: { paddingTop: 0 },
});
