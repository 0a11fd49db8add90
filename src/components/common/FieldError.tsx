import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { useIosAnnouncement } from '../../hooks/useIosAnnouncement';
import { Button, type ButtonAction } from './Button';
import { IconText } from './IconText';
import { LiveRegion } from './LiveRegion';
import { Row } from './Row';

interface FieldErrorProps {
  message: string | undefined;
  /** Buttons that correct the error. */
  actions?: readonly ButtonAction[];
}

export function FieldError({ message, actions = [] }: FieldErrorProps) {
  useIosAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <LiveRegion role="alert" style={styles.container}>
      <IconText icon={CircleAlert} text={message} color="negative" />
      {actions.length > 0 && (
        <Row wrap>
          {actions.map(action => (
            <Button key={action.label} {...action} variant="tint" size="small" />
          ))}
        </Row>
      )}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%', gap: spacing.sm },
});
