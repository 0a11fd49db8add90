import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { AppText } from '../common/AppText';

/** An explanation beneath a card, aligned with the SectionTitle above it. */
export function SectionNote({ text }: { text: string }) {
  return (
    <AppText variant="secondary" color="textSecondary" style={styles.note}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
});
