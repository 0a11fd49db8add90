import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { IconText } from '../common/IconText';

/** Unlike FieldError it is not announced: a change of currency can flag every row at once. */
export function RowError({ message }: { message: string | undefined }) {
  return message ? <IconText icon={CircleAlert} text={message} color="negative" /> : null;
}
