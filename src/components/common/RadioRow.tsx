import Check from 'lucide-react-native/icons/check';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Omit<ListRowProps, 'trailing' | 'titleColor'> {
  selected: boolean;
  onPress(): void;
}

export function RadioRow({ selected, ...rowProps }: RadioRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={selected}
      titleColor={selected ? 'accentText' : 'text'}
      trailing={selected ? <Icon icon={Check} color="accentText" strokeWidth={2.5} /> : null}
    />
  );
}
