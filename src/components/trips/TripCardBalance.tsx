import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TripOverview } from '../../hooks/trips/useTripOverview';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../common/AppText';

interface TripCardBalanceProps {
  overview: TripOverview;
  currency: string;
}

export function TripCardBalance({ overview, currency }: TripCardBalanceProps) {
  const { t } = useTranslation('trips');
  const { formatMoney } = useFormat();
  const { balance, billCount, isSettled, isRateMissing, notPickedUnitCount } = overview;

  return (
    <View style={styles.column}>
      {balance !== 0 && (
        <>
          <AppText variant="bodyStrong" color={balance > 0 ? 'positive' : 'negative'} align="right">
            {formatMoney(Math.abs(balance), currency)}
          </AppText>
          <AppText variant="secondary" color="textSecondary" align="right">
            {t(balance > 0 ? 'card.youAreOwed' : 'card.youOwe')}
          </AppText>
        </>
      )}
      {isSettled && (
        <>
          <AppText variant="bodyStrong" color="textSecondary" align="right">
            {t('card.settled')}
          </AppText>
          <AppText variant="secondary" color="textSecondary" align="right">
            {t('card.billCount', { count: billCount })}
          </AppText>
        </>
      )}
      {(isRateMissing || (balance === 0 && notPickedUnitCount > 0)) && (
        <AppText variant="secondaryStrong" color="attention" align="right">
          {isRateMissing
            ? t('card.rateMissing')
            : t('card.notPicked', { count: notPickedUnitCount })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: '100%', marginLeft: 'auto' },
});
