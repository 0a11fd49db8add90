import Hand from 'lucide-react-native/icons/hand';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getMemberBalance } from '../../../domain/balances/balances';
import { spacing } from '../../constants/layout';
import { getBalanceStatus, isOwnBalanceSettled } from '../../hooks/balance/ledgerQueries';
import { useFormat } from '../../hooks/useFormat';
import type { TripLedger } from '../../types/tripLedger';
import { AppText } from '../common/AppText';
import { HeroAmount } from '../common/HeroAmount';
import { IconText } from '../common/IconText';
import { Row } from '../common/Row';

export function OwnBalance({ ledger }: { ledger: TripLedger }) {
  const { t } = useTranslation('home');
  const { formatAmount, formatMoney } = useFormat();
  const { homeCurrency } = ledger.trip;
  const { notPickedAmount } = ledger.balances;
  const balance = getMemberBalance(ledger.balances, ledger.ownMemberId);
  const status = balance === 0 && !isOwnBalanceSettled(ledger) ? 'zero' : getBalanceStatus(balance);
  const amount = Math.abs(balance);

  return (
    <Row wrap justify="space-between" style={styles.row}>
      <View
        accessible
        role="heading"
        aria-label={t(`ownBalance.${status}.heading`, {
          amount: formatMoney(amount, homeCurrency),
        })}
        style={styles.heading}
      >
        <AppText color="onDarkSecondary" maxFontSizeMultiplier={1.5}>
          {t(`ownBalance.${status}.label`)}
        </AppText>
        {status === 'settled' ? (
          <AppText variant="balance" color="onDark">
            {t('ownBalance.settled.heading')}
          </AppText>
        ) : (
          <HeroAmount amount={amount} currency={homeCurrency} />
        )}
      </View>
      {notPickedAmount !== 0 && (
        <IconText
          icon={Hand}
          text={t('notPicked.amount', { amount: formatAmount(notPickedAmount, homeCurrency) })}
          color="onDarkSecondary"
          style={styles.notPicked}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', rowGap: 0 },
  heading: { flexShrink: 1 },
  notPicked: { flexShrink: 1, paddingBottom: spacing.sm },
});
