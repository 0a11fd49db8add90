import { StackActions, useNavigation } from '@react-navigation/native';
import Divide from 'lucide-react-native/icons/divide';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

export function TypeOptionsCard({ tripId }: { tripId: string }) {
  const { t } = useTranslation('scan');
  const navigation = useNavigation();
  return (
    <Card padding="horizontal">
      <ListRow
        title={t('addBill.lines.title')}
        subtitle={t('addBill.lines.message')}
        leading={<IconTile icon={Keyboard} />}
        onPress={() => navigation.dispatch(StackActions.replace('BillEditor', { tripId }))}
        style={styles.row}
      />
      <Divider />
      <ListRow
        title={t('addBill.amount.title')}
        subtitle={t('addBill.amount.message')}
        leading={<IconTile icon={Divide} tone="info" />}
        onPress={() => navigation.dispatch(StackActions.replace('AmountBill', { tripId }))}
        style={styles.row}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
