import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { usesBankRates } from '../../hooks/balance/ledgerQueries';
import { useAreRatesStale } from '../../hooks/useRates';
import type { TripLedger } from '../../types/tripLedger';
import { Banner } from '../common/Banner';
import { IconText } from '../common/IconText';
import { MissingRateSheet } from './MissingRateSheet';

/** Reports the bills that are excluded because a rate is missing, and stale rates. */
export function RateNotices({ ledger }: { ledger: TripLedger }) {
  const { t } = useTranslation('balance');
  const areRatesStale = useAreRatesStale();
  return (
    <>
      {ledger.balances.billsMissingRate.length > 0 && <MissingRateNotice ledger={ledger} />}
      {areRatesStale && usesBankRates(ledger) && (
        <IconText
          icon={ClockAlert}
          text={t('staleRates')}
          color="attention"
          style={styles.staleNote}
        />
      )}
    </>
  );
}

function MissingRateNotice({ ledger }: { ledger: TripLedger }) {
  const { t } = useTranslation('balance');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const count = ledger.balances.billsMissingRate.length;
  return (
    <>
      <Banner
        tone="attention"
        icon={Landmark}
        title={t('missingRate.title', { count })}
        message={t('missingRate.message', { count })}
        onPress={() => setIsSheetVisible(true)}
      />
      <MissingRateSheet
        ledger={ledger}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  staleNote: { paddingHorizontal: spacing.xs },
});
