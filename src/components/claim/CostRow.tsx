import { StyleSheet } from 'react-native';
import { AppText } from '../common/AppText';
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

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
});
