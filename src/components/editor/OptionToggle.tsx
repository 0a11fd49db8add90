import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { CheckboxMark } from '../common/CheckboxMark';
import { Touchable } from '../common/Touchable';

interface OptionToggleProps {
  label: string;
  checked: boolean;
  onPress(): void;
}

/** A checkbox that is only as wide as its label. */
export function OptionToggle({ label, checked, onPress }: OptionToggleProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onPress()}
      style={styles.toggle}
    >
      <CheckboxMark checked={checked} />
      <AppText variant="label">{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingRight: spacing.cardGap },
});
