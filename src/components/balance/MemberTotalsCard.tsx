import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColorName, Tone } from '../../constants/colors';
import { type BalanceStatus, getBalanceStatus } from '../../hooks/balance/ledgerQueries';
import type { MemberTotals } from '../../hooks/balance/memberTotals';
import { useFormat } from '../../hooks/useFormat';
import { useMemberLabel } from '../../hooks/useMemberLabel';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import type { TripLedger } from '../../types/tripLedger';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Row } from '../common/Row';

const STATUS_TONES: Record<BalanceStatus, Tone> = {
  owed: 'positive',
  owing: 'negative',
  settled: 'neutral',
};

/** With `paid` and `used`, these add up to the balance. Each is shown only when it is not zero. */
const DETAIL_FIELDS = ['unassigned', 'sent', 'received'] as const;

interface MemberTotalsCardProps {
  ledger: TripLedger;
  totals: MemberTotals;
  /** The amount that fills a bar, the same for every member. */
  maxAmount: number;
}

export function MemberTotalsCard({ ledger, totals, maxAmount }: MemberTotalsCardProps) {
  const styles = useStyles();
  const { t } = useTranslation('balance');
  const { formatAmount, formatMoney } = useFormat();
  const getMemberLabel = useMemberLabel(ledger.ownMemberId);
  const { homeCurrency } = ledger.trip;
  const { member, balance } = totals;
  const status = getBalanceStatus(balance);
  const subject = member.id === ledger.ownMemberId ? 'you' : 'member';

  function renderFigure(field: 'paid' | 'used' | (typeof DETAIL_FIELDS)[number]) {
    return (
      <Row key={field} accessible wrap justify="flex-end" style={styles.figure}>
        <AppText variant="secondary" color="textSecondary" style={styles.label}>
          {t(`summary.fields.${field}`)}
        </AppText>
        <AppText variant="label" tabular>
          {formatAmount(totals[field], homeCurrency)}
        </AppText>
      </Row>
    );
  }

  return (
    <Card role="group" aria-label={member.name} style={styles.card}>
      <Row wrap>
        <Row style={styles.label}>
          <Avatar member={member} />
          <AppText role="heading" variant="bodyStrong" style={styles.name}>
            {getMemberLabel(member)}
          </AppText>
        </Row>
        <Badge
          tone={STATUS_TONES[status]}
          label={t(`summary.status.${subject}.${status}`, {
            amount: formatMoney(Math.abs(balance), homeCurrency),
          })}
        />
      </Row>
      <View>
        {renderFigure('paid')}
        <AmountBar ratio={totals.paid / maxAmount} color="accentBorder" />
      </View>
      <View>
        {renderFigure('used')}
        <AmountBar ratio={totals.used / maxAmount} color="progress" />
      </View>
      {DETAIL_FIELDS.filter(field => totals[field] !== 0).map(renderFigure)}
    </Card>
  );
}

function AmountBar({ ratio, color }: { ratio: number; color: ColorName }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.max(ratio, 0) * 100;
  return (
    <View style={styles.track}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  card: { gap: spacing.cardGap },
  figure: { rowGap: 0 },
  label: { flexGrow: 1, maxWidth: '100%' },
  name: { flexShrink: 1 },
  track: { marginTop: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.muted },
  bar: { height: 6, borderRadius: radius.pill },
}));
