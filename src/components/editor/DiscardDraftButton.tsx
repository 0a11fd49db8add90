import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { BillLifecycle } from '../../hooks/editor/useBillLifecycle';
import { IconButton } from '../common/IconButton';

export function DiscardDraftButton({ lifecycle }: { lifecycle: BillLifecycle }) {
  const { t } = useTranslation('editor');
  return lifecycle.canDiscard ? (
    <IconButton icon={Trash} label={t('drafts.discard')} onPress={lifecycle.discardDraft} />
  ) : null;
}
