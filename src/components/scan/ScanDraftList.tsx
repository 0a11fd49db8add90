import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useScanDrafts } from '../../hooks/scan/useScanDrafts';
import { SectionTitle } from '../common/SectionTitle';
import { ScanDraftCard } from './ScanDraftCard';

/** The user's readings that are not saved as bills yet. Renders nothing when there are none. */
export function ScanDraftList({ tripId }: { tripId: string }) {
  const { t } = useTranslation('scan');
  const drafts = useScanDrafts(tripId);
  if (drafts.length === 0) {
    return null;
  }
  return (
    <View style={styles.list}>
      <SectionTitle title={t('drafts.title')} />
      {drafts.map(draft => (
        <ScanDraftCard key={draft.id} draft={draft} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.cardGap },
});
