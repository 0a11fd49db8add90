import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { resolveTranslationLanguage } from '../../../domain/languages';
import { useCreateProfileMutation } from '../../store/api/accountApi';
import { waitForState } from '../../store/waitForState';
import { useAppStore } from '../useAppStore';
import { useServices } from '../useServices';
import { useSignInErrorMessage } from './useSignInErrorMessage';

export function useProfileSetup() {
  const store = useAppStore();
  const { operatingSystem } = useServices();
  const getErrorMessage = useSignInErrorMessage();
  const [createProfile] = useCreateProfileMutation();
  const [language, setLanguage] = useState(() =>
    resolveTranslationLanguage(operatingSystem.getLanguageTag()),
  );
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { displayName: '' },
  });

  const submitProfile = handleSubmit(async ({ displayName }) => {
    try {
      await createProfile({ displayName, language }).unwrap();
      await waitForState(store, state => state.userData.user !== null);
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return {
    control,
    language,
    setLanguage,
    submitProfile,
    isSubmitting: formState.isSubmitting,
    errorMessage: formState.errors.root?.message,
  };
}
