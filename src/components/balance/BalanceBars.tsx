import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getMemberBalance } from '../../../domain/balances/balances';
import type { Member } from '../../../domain/documents/trip';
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
const MAX_INLINE_NAME_LENGTH = 12;

export function BalanceBars({ ledger }: { ledger: TripLedger }) {
  const { t } = useTranslation(['balance', 'common']);
  const { formatAmount, formatMoney } = useFormat();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { homeCurrency } = ledger.trip;

  function getLabel(member: Member): string {
    if (member.id === ledger.ownMemberId) {
      return t('common:you');
    }
    return isActiveMember(member) ? member.name : t('formerMember', { name: member.name });
  }

  const rows = listBalanceMembers(ledger).map(member => {
    const balance = getMemberBalance(ledger.balances, member.id);
    const amountText = formatAmount(balance, homeCurrency, { signed: true });
    return { member, name: getLabel(member), balance, amountText };
  });
  const maxMagnitude = Math.max(1, ...rows.map(row => Math.abs(row.balance)));
  // One width for all amounts keeps the bars' centres aligned.
  const amountWidth = Math.max(...rows.map(row => row.amountText.length)) * DIGIT_WIDTH * fontScale;
  const isBarInline =
    amountWidth <= windowWidth * MAX_INLINE_AMOUNT_RATIO &&
    rows.every(row => row.name.length * fontScale <= MAX_INLINE_NAME_LENGTH);

  return (
    <Card style={styles.card}>
      {rows.map(({ member, name, balance, amountText }) => {
        const subject = member.id === ledger.ownMemberId ? 'you' : 'member';
        const amount = formatMoney(Math.abs(balance), homeCurrency);
        const ratio = balance / maxMagnitude;
        return (
          <View
            key={member.id}
            accessible
            role="group"
            aria-label={t(`bars.${subject}.${getBalanceStatus(balance)}`, { name, amount })}
          >
            <Row gap={spacing.md}>
              <Avatar member={member} size="small" />
              <Row wrap={!isBarInline} justify="flex-end" style={styles.figures}>
                <AppText
                  numberOfLines={isBarInline ? 1 : 2}
                  style={isBarInline ? styles.inlineName : styles.name}
                >
                  {name}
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
  figures: { flex: 1, rowGap: 0 },
  name: { flexGrow: 1, maxWidth: '100%' },
  inlineName: { flex: 3 },
  inlineBar: { flex: 4 },
});
