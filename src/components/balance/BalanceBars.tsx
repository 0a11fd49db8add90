import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getMemberBalance } from '../../../domain/balances/balances';
import { isActiveMember } from '../../../domain/permissions';
import { spacing } from '../../constants/layout';
import { getBalanceStatus, listBalanceMembers } from '../../hooks/balance/ledgerQueries';
import { useFormat } from '../../hooks/useFormat';
import type { TripLedger } from '../../types/tripLedger';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { DivergingBar } from './DivergingBar';

/** The width of a tabular digit in the `bodyStrong` variant. */
const DIGIT_WIDTH = 9.5;
/** Above this share of the window's width, the amounts leave no room for a bar beside them. */
const MAX_INLINE_AMOUNT_RATIO = 0.26;

export function BalanceBars({ ledger }: { ledger: TripLedger }) {
  const { t } = useTranslation(['balance', 'common']);
  const { formatAmount, formatMoney } = useFormat();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { homeCurrency } = ledger.trip;

  const rows = listBalanceMembers(ledger).map(member => {
    const balance = getMemberBalance(ledger.balances, member.id);
    return { member, balance, amountText: formatAmount(balance, homeCurrency, { signed: true }) };
  });
  const maxMagnitude = Math.max(1, ...rows.map(row => Math.abs(row.balance)));
  // One width for all amounts keeps the bars' centres aligned.
  const amountWidth = Math.max(...rows.map(row => row.amountText.length)) * DIGIT_WIDTH * fontScale;
  const isBarInline = amountWidth <= windowWidth * MAX_INLINE_AMOUNT_RATIO;

  return (
    <Card style={styles.card}>
      {rows.map(({ member, balance, amountText }) => {
        const subject = member.id === ledger.ownMemberId ? 'you' : 'member';
        const name = isActiveMember(member)
          ? member.name
          : t('formerMember', { name: member.name });
        const amount = formatMoney(Math.abs(balance), homeCurrency);
        const ratio = balance / maxMagnitude;
        return (
          <View
            key={member.id}
            accessible
            role="group"
            aria-label={t(`bars.${subject}.${getBalanceStatus(balance)}`, { name, amount })}
          >
            <Row>
              <Avatar member={member} size="small" />
              <AppText numberOfLines={2} style={styles.name}>
                {subject === 'you' ? t('common:you') : name}
              </AppText>
              {isBarInline && (
                <View style={styles.inlineBar}>
                  <DivergingBar variant="inline" ratio={ratio} />
                </View>
              )}
              <AppText
                variant="bodyStrong"
                color={balance === 0 ? 'textSecondary' : 'text'}
                align="right"
                tabular
                style={isBarInline && { minWidth: amountWidth }}
              >
                {amountText}
              </AppText>
            </Row>
            {!isBarInline && <DivergingBar variant="track" ratio={ratio} />}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.lg },
  name: { flex: 3, marginLeft: spacing.xs },
  inlineBar: { flex: 4 },
});
