import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { useIosAnnouncement } from '../../hooks/useIosAnnouncement';
import { IconText } from './IconText';

export function FieldError({ message }: { message: string | undefined }) {
  useIosAnnouncement(message);
  return message ? (
    <View role="alert" aria-live="polite">
      <IconText icon={CircleAlert} text={message} color="negative" />
    </View>
  ) : null;
}
