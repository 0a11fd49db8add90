import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The mark and the name, for dark backgrounds. `size` is the name's font size. */
export function Logo({ size = 22 }: { size?: number }) {
  return (
    <View accessible role="img" aria-label="Tabaway" style={[styles.row, { gap: size * 0.36 }]}>
      <Icon icon={ReceiptText} color="highlight" size={size * 1.1} />
      <AppText
        variant="title"
        color="onDark"
        allowFontScaling={false}
        style={{ fontSize: size, lineHeight: size * 1.3 }}
      >
        tabaway
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
