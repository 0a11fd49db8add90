import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { usesBankRates } from '../../hooks/balance/ledgerQueries';
import type { TripLedger } from '../../types/tripLedger';
import type { IconComponent } from '../common/Icon';
import { IconText } from '../common/IconText';

export function Footnote({ icon, text }: { icon: IconComponent; text: string }) {
  return <IconText icon={icon} text={text} style={styles.footnote} />;
}

export function BankRatesFootnote({ ledger }: { ledger: TripLedger }) {
  const { t } = useTranslation('balance');
  return usesBankRates(ledger) ? (
    <Footnote icon={Landmark} text={t('footnotes.bankRates')} />
  ) : null;
}

const styles = StyleSheet.create({
  footnote: { justifyContent: 'center', paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
});
