import { type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Member } from '../../../domain/documents/trip';
import { spacing } from '../../constants/layout';
import type { AmountBillValues } from '../../forms/amountBillForm';
import { useNextKeyProps } from '../../hooks/editor/useNextKeyProps';
import { useFontScale } from '../../hooks/useFontScale';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { FieldError } from '../common/FieldError';
import { FormAmountField } from '../common/FormAmountField';
import { Row } from '../common/Row';

const FIELD_WIDTH = 104;
const MIN_MEMBER_WIDTH = 120;

interface CustomShareRowProps {
  form: UseFormReturn<AmountBillValues>;
  currency: string;
  member: Member;
  isOwnShare: boolean;
  /** The member whose field the next key moves to; undefined in the last row. */
  nextMemberId: string | undefined;
}

export function CustomShareRow(props: CustomShareRowProps) {
  const { form, currency, member, isOwnShare, nextMemberId } = props;
  const { t } = useTranslation(['editor', 'common']);
  const fontScale = useFontScale();
  const nextKeyProps = useNextKeyProps();
  const { errors } = useFormState({ control: form.control });

  return (
    <View style={styles.row}>
      <Row wrap>
        <Row gap={spacing.md} style={[styles.member, { flexBasis: MIN_MEMBER_WIDTH * fontScale }]}>
          <Avatar member={member} />
          <AppText variant="bodyStrong" style={styles.name}>
            {isOwnShare ? t('common:you') : member.name}
          </AppText>
        </Row>
        <FormAmountField
          {...nextKeyProps}
          control={form.control}
          name={`shareTexts.${member.id}`}
          variant="compact"
          label={isOwnShare ? t('split.ownShare') : t('split.memberShare', { name: member.name })}
          currency={currency}
          allowEmpty
          allowZero
          hideErrorMessage
          selectTextOnFocus
          onSubmitEditing={() =>
            nextMemberId ? form.setFocus(`shareTexts.${nextMemberId}`) : Keyboard.dismiss()
          }
          containerStyle={[styles.field, { width: FIELD_WIDTH * fontScale }]}
        />
      </Row>
      <FieldError message={errors.shareTexts?.[member.id]?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.xs },
  member: { flexGrow: 1, maxWidth: '100%' },
  name: { flexShrink: 1 },
  field: { maxWidth: '100%', marginLeft: 'auto' },
});
