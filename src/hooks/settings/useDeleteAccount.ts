import { useTranslation } from 'react-i18next';
import { useDeleteAccountMutation } from '../../store/api/accountApi';
import { signOut } from '../../store/session/signOut';
import { useAppDispatch } from '../useAppStore';
import { useToast } from '../useToast';

/** Shares the request's state, since Settings unmounts before the response arrives. */
const SHARED_REQUEST = { fixedCacheKey: 'deleteAccount' };

/** True from the request until the sign-out that follows it. */
export function useIsDeletingAccount(): boolean {
  const [, { isLoading, isSuccess }] = useDeleteAccountMutation(SHARED_REQUEST);
  return isLoading || isSuccess;
}

export function useDeleteAccount(): () => Promise<void> {
  const { t } = useTranslation('settings');
  const { showToast, showError } = useToast();
  const dispatch = useAppDispatch();
  const [deleteAccount] = useDeleteAccountMutation(SHARED_REQUEST);

  return async () => {
    try {
      await deleteAccount({}).unwrap();
      await dispatch(signOut());
      showToast({ message: t('deleteAccount.deleted') });
    } catch (error) {
      showError(error);
    }
  };
}
