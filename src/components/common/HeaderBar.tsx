import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface HeaderBarProps {
  title?: string;
  subtitle?: string;
  backButton?: 'back' | 'close' | 'none';
  /** Defaults to `navigation.goBack`. */
  onBack?(): void;
  /** Buttons at the end of the bar. */
  trailing?: ReactNode;
}

/** The top row of Header and HeroHeader. */
export function HeaderBar({
  title,
  subtitle,
  backButton = 'back',
  onBack,
  trailing,
  onDark,
}: HeaderBarProps & { onDark: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      {backButton !== 'none' && (
        <IconButton
          icon={backButton === 'back' ? ChevronLeft : X}
          label={t(`actions.${backButton}`)}
          variant={onDark ? 'textOnDark' : 'text'}
          onPress={onBack ?? navigation.goBack}
        />
      )}
      <View style={[styles.titles, backButton === 'none' && styles.indented]}>
        {!!title && (
          <AppText
            role="heading"
            variant="heading"
            color={onDark ? 'onDark' : 'text'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </AppText>
        )}
        {!!subtitle && (
          <AppText
            variant="secondary"
            color={onDark ? 'onDarkSecondary' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 54, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  titles: { flex: 1, paddingVertical: spacing.xs, paddingRight: spacing.sm },
  indented: { paddingLeft: spacing.lg },
});
