import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            {/* On Android, a flattened view that gains a background loses its radius. */}
            <View
              collapsable={false}
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'textOnTrack'}
                align="center"
                maxFontSizeMultiplier={1.5}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  track: { flexDirection: 'row', borderRadius: radius.button, backgroundColor: colors.track },
  target: { flex: 1, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.button - spacing.xs,
  },
  selectedSegment: { backgroundColor: colors.thumb },
}));
