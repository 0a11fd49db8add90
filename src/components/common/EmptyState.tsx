import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Illustration, type IllustrationName } from './Illustration';

interface EmptyStateProps {
  illustration?: IllustrationName;
  title: string;
  /** Says what to do next. */
  message?: string;
  primaryAction?: ButtonAction;
  secondaryAction?: ButtonAction;
}

export function EmptyState({
  illustration,
  title,
  message,
  primaryAction,
  secondaryAction,
}: EmptyStateProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.container}>
      {illustration && !isShortWindow && <Illustration name={illustration} />}
      <View style={styles.group}>
        <AppText role="heading" variant="total" align="center">
          {title}
        </AppText>
        {!!message && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </View>
      <View style={styles.group}>
        {primaryAction && <Button {...primaryAction} />}
        {secondaryAction && <Button {...secondaryAction} variant="outline" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 340,
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  group: { gap: spacing.sm },
});
