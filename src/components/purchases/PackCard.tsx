import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PACK_SCAN_COUNT } from '../../../domain/limits';
import { spacing } from '../../constants/layout';
import type { Order } from '../../types/purchases';
import { Card } from '../common/Card';
import { AttemptNotice } from './AttemptNotice';
import { BuyButton, type ProductCardProps } from './BuyButton';
import { ProductHeading } from './ProductHeading';

const PACK_ORDER: Order = { product: 'scans10', tripId: null };

export function PackCard({
  isPassActive,
  prices,
  actions,
}: ProductCardProps & { isPassActive: boolean }) {
  const { t } = useTranslation('purchases');
  return (
    <Card style={styles.card}>
      <ProductHeading
        icon={ScanLine}
        tone="info"
        title={t('scans10.title', { scanCount: PACK_SCAN_COUNT })}
        subtitle={t(isPassActive ? 'scans10.subtitleWithPass' : 'scans10.subtitle')}
      />
      <AttemptNotice order={PACK_ORDER} attempt={actions.attempt} />
      <BuyButton order={PACK_ORDER} prices={prices} actions={actions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gutter, padding: spacing.lg },
});
