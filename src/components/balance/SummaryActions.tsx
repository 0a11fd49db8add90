import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { useTripExport } from '../../hooks/balance/useTripExport';
import type { TripLedger } from '../../types/tripLedger';
import { Button } from '../common/Button';
import { Row } from '../common/Row';

export function SummaryActions({ ledger }: { ledger: TripLedger }) {
  const { t } = useTranslation('balance');
  const { shareSummary, exportCsv } = useTripExport(ledger);
  return (
    <Row wrap>
      <Button
        label={t('summary.exportCsv')}
        icon={FileSpreadsheet}
        variant="outline"
        onPress={exportCsv}
        style={styles.button}
      />
      <Button
        label={t('summary.shareText')}
        icon={Share2}
        onPress={shareSummary}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
