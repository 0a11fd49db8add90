import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { MAX_PAGES_PER_SCAN } from '../../../domain/limits';
import type { ScanFlow } from '../../hooks/scan/useScanFlow';
import type { PageOrigin } from '../../types/scan';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { TileButton } from './TileButton';

/** The actions on the selected page, which came from `origin`. */
export function PageTools({ flow, origin }: { flow: ScanFlow; origin: PageOrigin }) {
  const { t } = useTranslation(['scan', 'common']);
  const { pages, selectedIndex } = flow;
  const hasSeveralPages = pages.length > 1;

  return (
    <>
      <Row wrap gap={0}>
        {hasSeveralPages && (
          <TileButton
            icon={ArrowLeft}
            label={t('pages.moveEarlier')}
            variant="textOnDark"
            disabled={selectedIndex === 0}
            onPress={() => flow.movePage(-1)}
          />
        )}
        {hasSeveralPages && (
          <TileButton
            icon={ArrowRight}
            label={t('pages.moveLater')}
            variant="textOnDark"
            disabled={selectedIndex === pages.length - 1}
            onPress={() => flow.movePage(1)}
          />
        )}
        <TileButton
          icon={RefreshCw}
          label={t(origin === 'camera' ? 'pages.retake' : 'pages.replace')}
          variant="textOnDark"
          onPress={flow.retakePage}
        />
        <TileButton
          icon={Trash}
          label={t('common:actions.remove')}
          variant="textOnDark"
          onPress={flow.removePage}
        />
      </Row>
      {origin !== 'pdf' && pages.length < MAX_PAGES_PER_SCAN && (
        <Button
          label={t('pages.add')}
          icon={Plus}
          variant="translucent"
          onPress={() => flow.addPages(origin)}
        />
      )}
      {pages.length === MAX_PAGES_PER_SCAN && (
        <AppText variant="secondary" color="onDarkSecondary" align="center">
          {t('pages.limitReached', { maxPages: MAX_PAGES_PER_SCAN })}
        </AppText>
      )}
    </>
  );
}
