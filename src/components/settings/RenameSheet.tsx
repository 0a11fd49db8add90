import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { NameValidator } from '../../hooks/members/useNameValidators';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { Sheet, type SheetControlProps } from '../common/Sheet';

interface RenameSheetProps extends SheetControlProps {
  title: string;
  label: string;
  hint?: string;
  currentName: string;
  validateName: NameValidator;
  /** If it rejects, the sheet stays open with the typed name and shows the error. */
  onSave(name: string): Promise<unknown>;
}

/** Edits the name of the user, a trip or a placeholder. */
export function RenameSheet({
  visible,
  onClose,
  title,
  label,
  hint,
  currentName,
  validateName,
  onSave,
}: RenameSheetProps) {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const getErrorMessage = useErrorMessage();
  const { control, formState, handleSubmit, reset, setError } = useForm({
    defaultValues: { name: currentName },
  });
  const { isDirty, isSubmitting } = formState;

  const resetForm = useEffectEvent(() => reset({ name: currentName }));
  useEffect(() => {
    if (visible) {
      resetForm();
    }
  }, [visible]);

  const saveName = handleSubmit(async ({ name }) => {
    try {
      if (name.trim() !== currentName) {
        await onSave(name.trim());
      }
      onClose();
    } catch (error) {
      setError('name', { message: getErrorMessage(error) });
    }
  });

  async function dismissSheet() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      visible={visible}
      onClose={dismissSheet}
      title={title}
      footer={<Button label={t('actions.save')} loading={isSubmitting} onPress={saveName} />}
    >
      <FormTextField
        control={control}
        name="name"
        rules={{ validate: validateName }}
        label={label}
        hint={hint}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => saveName()}
      />
    </Sheet>
  );
}
