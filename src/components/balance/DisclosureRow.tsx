import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const CHEVRON_SIZE = 18;

/** The width that the chevron takes from the content. */
export const DISCLOSURE_INSET = CHEVRON_SIZE + spacing.sm;

export interface DisclosureProps {
  isExpanded: boolean;
  onToggle(): void;
}

export function DisclosureRow({
  isExpanded,
  onToggle,
  children,
}: DisclosureProps & { children: ReactNode }) {
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => onToggle()} style={styles.row}>
      <View style={styles.content}>{children}</View>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="accentText" size={CHEVRON_SIZE} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.cardGap,
  },
  content: { flex: 1 },
});
