import { StyleSheet } from 'react-native';
import type { LineCost } from '../../../domain/bills/lineBreakdown';
import { useBillFormat } from '../../hooks/claim/useBillFormat';
import { useLineName } from '../../hooks/claim/useLineName';
import { AppText } from '../common/AppText';
import { LineText } from '../common/LineText';
import { AmountRow } from './AmountRow';

interface CostRowProps {
  label: string;
  /** How the amount came about. */
  detail?: string;
  amount?: string;
  isTotal?: boolean;
}

/** One term of a sum. Screen readers read it as one element. */
export function CostRow({ label, detail, amount, isTotal = false }: CostRowProps) {
  const variant = isTotal ? 'bodyStrong' : 'body';
  return (
    <AmountRow
      accessible
      style={styles.row}
      label={
        <>
          <AppText variant={variant}>{label}</AppText>
          {detail !== undefined && (
            <AppText variant="secondary" color="textSecondary">
              {detail}
            </AppText>
          )}
        </>
      }
    >
      <AppText variant={variant} tabular>
        {amount}
      </AppText>
    </AmountRow>
  );
}

/** A member's cost of one line. Unless it is a whole single item, their part stands beneath it. */
export function LineCostRow({ lineCost }: { lineCost: LineCost }) {
  const { formatAmount, formatLinePart } = useBillFormat();
  const getLineName = useLineName();
  const { line, units, amount } = lineCost;
  const lineName = getLineName(line);
  return (
    <AmountRow
      accessible
      style={styles.row}
      label={
        <LineText original={line.textOriginal || lineName} translation={lineName} variant="body" />
      }
    >
      <AppText tabular>{formatAmount(amount)}</AppText>
      {(line.qty > 1 || units.denominator > 1) && (
        <AppText variant="secondary" color="textSecondary">
          {formatLinePart(lineCost)}
        </AppText>
      )}
    </AmountRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
});
