import { useTranslation } from 'react-i18next';
import type { ErrorCode } from '../../../domain/protocol/errors';
import { useScanAllowance } from '../../hooks/scan/useScanAllowance';
import type { ScanFlow } from '../../hooks/scan/useScanFlow';
import { useIsOnline } from '../../hooks/useSession';
import type { PageOrigin } from '../../types/scan';
import { Button, type ButtonAction } from '../common/Button';

/** The reader gives the same answer for the same file, so a retry needs another one. */
const FILE_ERROR_CODES: ErrorCode[] = [
  'blankPage',
  'notAReceipt',
  'refundReceipt',
  'fileCorrupt',
  'fileTooLarge',
  'imageTooLarge',
  'pdfEncrypted',
  'tooManyPages',
];

/** The main action of the page review: the next step towards a reading. */
export function ReadButton({ flow, origin }: { flow: ScanFlow; origin: PageOrigin }) {
  const { t } = useTranslation(['scan', 'common']);
  const isOnline = useIsOnline();
  const allowance = useScanAllowance(flow.tripId);
  const { error, pages } = flow;

  function getAction(): ButtonAction {
    if (allowance?.source === 'none') {
      return { label: t('actions.getScans'), onPress: flow.openPurchases };
    }
    if (error && FILE_ERROR_CODES.includes(error.code) && pages.length === 1) {
      return { label: t(`actions.tryAnother.${origin}`), onPress: flow.retakePage };
    }
    return {
      label: error ? t('common:actions.retry') : t('actions.read', { count: pages.length }),
      onPress: flow.readPages,
      disabled: !isOnline,
    };
  }
  return <Button {...getAction()} variant="highlight" />;
}
