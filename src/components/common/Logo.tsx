import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The mark and the name, for dark backgrounds. */
export function Logo() {
  return (
    <View accessible role="img" aria-label="Tabaway" style={styles.row}>
      <Icon icon={ReceiptText} color="highlight" size={24} />
      <AppText variant="title" color="onDark" allowFontScaling={false} style={styles.name}>
        tabaway
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { fontSize: 22, lineHeight: 28 },
});
