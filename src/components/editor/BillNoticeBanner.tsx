import { useTranslation } from 'react-i18next';
import type { BillLifecycle } from '../../hooks/editor/useBillLifecycle';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Banner } from '../common/Banner';

/** Says what has happened to the bill, or its trip, that affects saving it. */
export function BillNoticeBanner({ lifecycle }: { lifecycle: BillLifecycle }) {
  const { t } = useTranslation('editor');
  const getErrorMessage = useErrorMessage();
  switch (lifecycle.notice) {
    case 'changed':
      return (
        <Banner
          tone="attention"
          title={t('conflict.changedTitle')}
          message={t('conflict.changedMessage')}
          actions={[{ label: t('conflict.load'), onPress: lifecycle.loadLatestRevision }]}
        />
      );
    case 'deleted':
      return (
        <Banner
          tone="attention"
          title={t('conflict.deletedTitle')}
          message={t('conflict.deletedMessage')}
        />
      );
    case 'billLimitReached':
      return <Banner tone="error" title={getErrorMessage({ code: 'billLimitReached' })} />;
    case null:
      return null;
  }
}
