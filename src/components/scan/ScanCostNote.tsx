import ScanLine from 'lucide-react-native/icons/scan-line';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { useScanAllowance } from '../../hooks/scan/useScanAllowance';
import { createThemedStyles } from '../../hooks/useTheme';
import { IconText } from '../common/IconText';

/** Says what the running scan costs if it succeeds. */
export function ScanCostNote({ tripId }: { tripId: string }) {
  const styles = useStyles();
  const { t } = useTranslation('scan');
  const allowance = useScanAllowance(tripId);
  if (!allowance || allowance.source === 'none') {
    return null;
  }
  const isPass = allowance.source === 'pass';
  return (
    <IconText
      icon={isPass ? Ticket : ScanLine}
      text={
        isPass
          ? t(`cost.pass.${allowance.buyer}`, { name: allowance.buyerName })
          : t(`cost.${allowance.source}`, { count: allowance.scanCount })
      }
      variant="label"
      color="onDark"
      iconColor="highlight"
      style={styles.note}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  note: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
    borderRadius: radius.button,
    backgroundColor: colors.translucent,
  },
}));
