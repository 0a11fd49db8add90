import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Row';

/** The address that links are sent to. Changing it returns to Welcome. */
export function RecipientCard({ email }: { email: string }) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <Row wrap gap={spacing.xs} justify="space-between">
        <AppText variant="bodyStrong" style={styles.email}>
          {email}
        </AppText>
        <Button
          label={t('checkMail.change')}
          aria-label={t('checkMail.changeAddress')}
          variant="text"
          size="small"
          onPress={navigation.goBack}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  email: { flexShrink: 1, maxWidth: '100%' },
});
