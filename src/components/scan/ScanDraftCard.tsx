import ScanText from 'lucide-react-native/icons/scan-text';
import { useTranslation } from 'react-i18next';
import { useOpenEditor } from '../../hooks/scan/useOpenEditor';
import { type ScanDraft, useDiscardScanDraft } from '../../hooks/scan/useScanDrafts';
import { useFormat } from '../../hooks/useFormat';
import { DraftCard } from '../common/DraftCard';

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
    <DraftCard
      icon={ScanText}
      title={title}
      subtitle={summary}
      accessibilityHint={t('drafts.hint')}
      discardLabel={t('drafts.discard', { title })}
      onOpen={() => openEditor({ tripId: draft.tripId, scanId: draft.id })}
      onDiscard={() => discardDraft(draft)}
    />
  );
}
