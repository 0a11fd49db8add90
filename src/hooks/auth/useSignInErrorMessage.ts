import { useTranslation } from 'react-i18next';
import { toErrorInfo } from '../../../domain/protocol/errors';
import { useErrorMessage } from '../useErrorMessage';

/** Like `useErrorMessage`, whose text for `permissionDenied` is about trips. */
export function useSignInErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('auth');
  const getErrorMessage = useErrorMessage();
  return error =>
    toErrorInfo(error).code === 'permissionDenied' ? t('links.refused') : getErrorMessage(error);
}
