import ScanText from 'lucide-react-native/icons/scan-text';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { useOpenEditor } from '../../hooks/scan/useOpenEditor';
import { type ScanDraft, useDiscardScanDraft } from '../../hooks/scan/useScanDrafts';
import { useFormat } from '../../hooks/useFormat';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

export function ScanDraftCard({ draft }: { draft: ScanDraft }) {
  const { t } = useTranslation('scan');
  const { formatMoney } = useFormat();
  const openEditor = useOpenEditor();
  const discardDraft = useDiscardScanDraft();
  const { merchant, lines, total, currency } = draft.reading;
  const title = merchant ?? t('drafts.untitled');
  const summary =
    total === null
      ? t('drafts.lines', { count: lines.length })
      : t('drafts.linesAndTotal', { count: lines.length, total: formatMoney(total, currency) });

  return (
    <Card padding="none" style={styles.card}>
      <ListRow
        title={title}
        subtitle={summary}
        leading={<IconTile icon={ScanText} tone="attention" />}
        trailing={null}
        accessibilityHint={t('drafts.hint')}
        onPress={() => openEditor({ tripId: draft.tripId, scanId: draft.id })}
        style={styles.row}
      />
      <IconButton
        icon={Trash}
        label={t('drafts.discard', { title })}
        color="textSecondary"
        onPress={() => discardDraft(draft)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  row: { flex: 1, paddingVertical: spacing.gutter, paddingLeft: spacing.gutter },
});
