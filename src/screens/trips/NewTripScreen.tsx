import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { CurrencyPickerSheet } from '../../components/common/CurrencyPickerSheet';
import { FieldError } from '../../components/common/FieldError';
import { FormTextField } from '../../components/common/FormTextField';
import { Header } from '../../components/common/Header';
import { Screen } from '../../components/common/Screen';
import { SelectField } from '../../components/common/SelectField';
import { OfflineBanner } from '../../components/trips/OfflineBanner';
import { useNameValidators } from '../../hooks/members/useNameValidators';
import { useNewTripForm } from '../../hooks/trips/useNewTripForm';
import { useFormat } from '../../hooks/useFormat';

export function NewTripScreen() {
  const { t } = useTranslation('trips');
  const { getCurrencyName } = useFormat();
  const { validateTripName } = useNameValidators();
  const form = useNewTripForm();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Screen
      header={<Header title={t('newTrip.title')} />}
      footer={
        <>
          <FieldError message={form.errorMessage} />
          <Button
            label={t('newTrip.create')}
            loading={form.isSubmitting}
            onPress={form.submitTrip}
          />
        </>
      }
    >
      <OfflineBanner title={t('newTrip.offline')} />
      <Card>
        <FormTextField
          control={form.control}
          name="name"
          rules={{ validate: validateTripName }}
          label={t('fields.name')}
          placeholder={t('newTrip.namePlaceholder')}
          autoFocus
          returnKeyType="done"
        />
      </Card>
      <Card style={styles.currencyCard}>
        <SelectField
          label={t('fields.homeCurrency')}
          value={`${form.homeCurrency} · ${getCurrencyName(form.homeCurrency)}`}
          onPress={() => setIsPickerOpen(true)}
        />
        <AppText variant="secondary" color="textSecondary">
          {t('newTrip.currencyHint')}
        </AppText>
      </Card>
      <CurrencyPickerSheet
        visible={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('fields.homeCurrency')}
        selectedCurrency={form.homeCurrency}
        suggestedCurrencies={form.suggestedCurrencies}
        onSelect={form.setHomeCurrency}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  currencyCard: { gap: 6 },
});
