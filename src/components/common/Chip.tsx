import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Omit it for a chip that is a plain button. */
  selected?: boolean;
  /** The role of a chip that has `selected`. */
  role?: 'radio' | 'checkbox';
  /** A small Avatar or an Icon. */
  leading?: ReactNode;
}

export function Chip({ label, onPress, selected, role = 'radio', leading }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={selected === undefined ? 'button' : role}
      aria-label={label}
      aria-checked={selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, !!leading && styles.withLeading, selected && styles.selected]}>
        {leading}
        <AppText
          variant="secondaryStrong"
          color={selected ? 'onDark' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  target: { maxWidth: 240, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.muted,
  },
  withLeading: { paddingLeft: 6 },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
