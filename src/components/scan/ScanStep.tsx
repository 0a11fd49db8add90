import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Spinner } from '../common/Spinner';

interface ScanStepProps {
  label: string;
  status: 'waiting' | 'running' | 'done';
}

export function ScanStep({ label, status }: ScanStepProps) {
  return (
    <Row gap={spacing.md}>
      {status === 'waiting' && <Icon icon={Circle} color="onDarkSecondary" />}
      {status === 'running' && <Spinner decorative color="highlight" />}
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
