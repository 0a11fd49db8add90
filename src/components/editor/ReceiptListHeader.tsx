import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { getLineTranslation } from '../../forms/lineForm';
import { useMerchantRules } from '../../hooks/editor/useMerchantRules';
import { useNextKeyProps } from '../../hooks/editor/useNextKeyProps';
import type { ReceiptBillEditor } from '../../hooks/editor/useReceiptBillEditor';
import { useFormat } from '../../hooks/useFormat';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { FormTextField } from '../common/FormTextField';
import { Row } from '../common/Row';
import { SectionTitle } from '../common/SectionTitle';
import { BillDetailField } from './BillDetailField';
import { BillNoticeBanner } from './BillNoticeBanner';
import { MismatchBanner } from './MismatchBanner';
import { MissingRateBanner } from './MissingRateBanner';

const DETAIL_FIELDS = ['date', 'currency', 'payer'] as const;

/** Everything above the lines. */
export function ReceiptListHeader({ editor }: { editor: ReceiptBillEditor }) {
  const { t } = useTranslation(['editor', 'common']);
  const { getLanguageName } = useFormat();
  const merchantRules = useMerchantRules();
  const nextKeyProps = useNextKeyProps();
  const { form, values, details, lifecycle, lineEditing, hasLines } = editor;
  const { lines, language, translationLanguage } = values;

  const reviewCount = lines.filter(line => line.needsReview).length;
  const isTranslated =
    language !== null &&
    language !== translationLanguage &&
    lines.some(line => getLineTranslation(line) !== '');
  const firstLineProps = {
    ...nextKeyProps,
    autoFocus: values.merchant === '',
    onSubmitEditing: () => lineEditing.addLine(),
  };

  return (
    <View style={styles.header}>
      <BillNoticeBanner lifecycle={lifecycle} />
      {editor.totals.hasMismatch && <MismatchBanner editor={editor} />}
      {editor.isTotalMissing && (
        <Banner
          tone="attention"
          title={t('total.missingTitle')}
          message={t('total.missingMessage')}
          actions={[{ label: t('total.enter'), onPress: () => form.setFocus('totalText') }]}
        />
      )}
      <MissingRateBanner details={details} />
      <Card style={styles.detailsCard}>
        <AppText aria-hidden variant="secondary" color="textSecondary" style={styles.merchantLabel}>
          {t('details.merchant')}
        </AppText>
        <FormTextField
          control={form.control}
          name="merchant"
          rules={merchantRules}
          variant="plain"
          label={t('details.merchant')}
          placeholder={t('details.merchantPlaceholder')}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
          {...(!hasLines && firstLineProps)}
        />
        <Row wrap style={styles.detailRow}>
          {DETAIL_FIELDS.map(field => (
            <BillDetailField
              key={field}
              details={details}
              field={field}
              variant="stacked"
              style={styles.detailField}
            />
          ))}
        </Row>
      </Card>
      <SectionTitle
        icon={isTranslated ? Languages : undefined}
        title={
          isTranslated
            ? t('common:translatedFrom', { language: getLanguageName(language) })
            : t('line.sectionTitle')
        }
        trailing={
          reviewCount > 0 && (
            <AppText variant="secondaryStrong" color="attention">
              {t('line.reviewCount', { count: reviewCount })}
            </AppText>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.cardGap, paddingBottom: spacing.sm },
  detailsCard: { paddingBottom: spacing.cardGap },
  // The input's touch target reaches up over its label.
  merchantLabel: { marginBottom: -spacing.cardGap },
  detailRow: { alignItems: 'flex-start' },
  detailField: { flexGrow: 1, minWidth: '26%', maxWidth: '100%' },
});
