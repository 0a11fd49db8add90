import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/layout';
import type { AmountBillEditor } from '../../hooks/editor/useAmountBillEditor';
import { useMerchantRules } from '../../hooks/editor/useMerchantRules';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { FormTextField } from '../common/FormTextField';
import { Row } from '../common/Row';
import { BillDetailField } from './BillDetailField';

export function AmountDetailsCard({ editor }: { editor: AmountBillEditor }) {
  const { t } = useTranslation('editor');
  const merchantRules = useMerchantRules();
  return (
    <Card padding="horizontal">
      <Row wrap style={styles.descriptionRow}>
        <AppText aria-hidden color="textSecondary">
          {t('details.description')}
        </AppText>
        <FormTextField
          control={editor.form.control}
          name="merchant"
          rules={merchantRules}
          variant="plain"
          label={t('details.description')}
          placeholder={t('details.descriptionPlaceholder')}
          returnKeyType="done"
          containerStyle={styles.descriptionField}
          style={styles.descriptionInput}
        />
      </Row>
      <Divider />
      <BillDetailField details={editor.details} field="payer" variant="row" />
      <Divider />
      <BillDetailField details={editor.details} field="date" variant="row" />
    </Card>
  );
}

const styles = StyleSheet.create({
  descriptionRow: { rowGap: 0, columnGap: spacing.md, paddingVertical: 2 },
  descriptionField: { flexGrow: 1, flexBasis: '65%' },
  descriptionInput: { textAlign: 'right' },
});
