import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';

interface ScanStepProps {
  label: string;
  status: 'waiting' | 'running' | 'done';
}

export function ScanStep({ label, status }: ScanStepProps) {
  const { colors } = useTheme();
  return (
    <Row gap={spacing.md}>
      {status === 'waiting' && <Icon icon={Circle} color="onDarkSecondary" />}
      {status === 'running' && <ActivityIndicator aria-hidden color={colors.highlight} />}
      {status === 'done' && <Icon icon={CircleCheck} color="highlight" />}
      <AppText color={status === 'waiting' ? 'onDarkSecondary' : 'onDark'} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
