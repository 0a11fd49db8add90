import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/layout';
import { useAddPlaceholders } from '../../hooks/members/useAddPlaceholders';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { Sheet, type SheetControlProps } from '../common/Sheet';
import { MemberTags } from './MemberTags';

interface AddByNameSheetProps extends SheetControlProps {
  tripId: string;
}

/** Stays open, with the keyboard up, so that several names can be added in a row. */
export function AddByNameSheet({ tripId, visible, onClose }: AddByNameSheetProps) {
  const { t } = useTranslation(['members', 'common']);
  const confirmDiscard = useConfirmDiscard();
  const { members, validateNames, addPlaceholders } = useAddPlaceholders(tripId);
  const { control, getValues, handleSubmit, reset, setFocus } = useForm({
    defaultValues: { names: '' },
  });

  const hasTypedName = () => getValues('names').trim() !== '';

  function closeSheet() {
    reset();
    onClose();
  }

  const addAndContinue = handleSubmit(({ names }) => {
    addPlaceholders(names);
    AccessibilityInfo.announceForAccessibility(t('addByName.added', { names }));
    reset(undefined, { keepFieldsRef: true });
    setFocus('names');
  });

  const addAndClose = handleSubmit(({ names }) => {
    addPlaceholders(names);
    closeSheet();
  });

  async function dismissSheet() {
    if (!hasTypedName() || (await confirmDiscard())) {
      closeSheet();
    }
  }

  return (
    <Sheet
      visible={visible}
      onClose={dismissSheet}
      title={t('addByName.title')}
      message={t('addByName.message')}
      footer={
        <Button
          label={t('common:actions.done')}
          onPress={() => (hasTypedName() ? addAndClose() : closeSheet())}
        />
      }
    >
      <View style={styles.content}>
        <FormTextField
          control={control}
          name="names"
          rules={{ validate: validateNames }}
          label={t('addByName.nameLabel')}
          hint={t('addByName.hint')}
          autoFocus
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => addAndContinue()}
          trailing={
            <Button
              label={t('common:actions.add')}
              variant="tint"
              size="small"
              onPress={addAndContinue}
              style={styles.addButton}
            />
          }
        />
        <MemberTags members={[...members].reverse()} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.xs },
  addButton: { margin: 3, borderRadius: 9 },
});
