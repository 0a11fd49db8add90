import { useTranslation } from 'react-i18next';
import { toErrorInfo } from '../../../domain/protocol/errors';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { ButtonAction } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** Any thrown value or ErrorInfo. */
  error: unknown;
  title?: string;
  onRetry?(): void;
  secondaryAction?: ButtonAction;
}

export function ErrorState({ error, title, onRetry, secondaryAction }: ErrorStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { code } = toErrorInfo(error);
  const isConnectionError = code === 'offline' || code === 'unavailable';
  return (
    <EmptyState
      illustration={isConnectionError ? 'offline' : 'error'}
      title={title ?? t(isConnectionError ? 'errorState.offlineTitle' : 'errorState.title')}
      message={getErrorMessage(error)}
      primaryAction={onRetry && { label: t('actions.retry'), onPress: onRetry }}
      secondaryAction={secondaryAction}
    />
  );
}
