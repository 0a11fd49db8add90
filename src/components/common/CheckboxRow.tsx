import { CheckboxMark } from './CheckboxMark';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckboxRowProps extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  checked: boolean;
  onChange(checked: boolean): void;
}

export function CheckboxRow({ checked, onChange, ...rowProps }: CheckboxRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={<CheckboxMark checked={checked} />}
    />
  );
}
