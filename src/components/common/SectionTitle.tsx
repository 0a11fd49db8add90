import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { spacing } from '../../constants/layout';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

interface SectionTitleProps {
  title: string;
  icon?: IconComponent;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionTitle({ title, icon, trailing, style }: SectionTitleProps) {
  return (
    <View style={[styles.row, style]}>
      {icon && <Icon icon={icon} color="textSecondary" size={15} />}
      <AppText role="heading" variant="secondaryStrong" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
});
