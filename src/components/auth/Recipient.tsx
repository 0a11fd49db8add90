import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

/** The address that links are sent to. Changing it returns to Welcome. */
export function Recipient({ email }: { email: string }) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  return (
    <View style={styles.container}>
      <Card>
        <AppText variant="bodyStrong" align="center">
          {email}
        </AppText>
      </Card>
      <Button
        label={t('checkMail.changeAddress')}
        variant="text"
        size="small"
        onPress={navigation.goBack}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
