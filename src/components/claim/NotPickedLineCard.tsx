import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LineBreakdown } from '../../../domain/bills/lineBreakdown';
import { spacing } from '../../constants/layout';
import { useLineName } from '../../hooks/claim/useLineName';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { LineText } from '../common/LineText';
import { AmountRow } from './AmountRow';

interface NotPickedLineCardProps {
  lineBreakdown: LineBreakdown;
  currency: string;
  onPress(): void;
}

export function NotPickedLineCard({ lineBreakdown, currency, onPress }: NotPickedLineCardProps) {
  const { t } = useTranslation('claim');
  const { formatAmount, formatMoney } = useFormat();
  const getLineName = useLineName();
  const { line, lineClaims, unclaimedAmount } = lineBreakdown;
  const lineName = getLineName(line);
  const count = lineClaims.freeUnits;
  const amount = formatMoney(unclaimedAmount, currency);

  return (
    <Card
      aria-label={t('notPicked.lineLabel', { item: lineName, count, amount })}
      onPress={onPress}
      style={styles.card}
    >
      <AmountRow
        label={<LineText original={line.textOriginal || lineName} translation={lineName} />}
        style={styles.texts}
      >
        <AppText variant="bodyStrong" tabular>
          {formatAmount(unclaimedAmount, currency)}
        </AppText>
        <View style={styles.badge}>
          <Badge label={t('line.left', { count })} />
        </View>
      </AmountRow>
      <Icon icon={ChevronRight} color="textSecondary" size={18} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flex: 1, alignItems: 'center' },
  badge: { marginTop: 2 },
});
