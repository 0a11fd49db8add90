import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CancelConfirmationContext,
  type Confirm,
  ConfirmContext,
  type ConfirmOptions,
} from '../../hooks/useConfirm';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmRequest {
  id: number;
  options: ConfirmOptions;
  resolve(isConfirmed: boolean): void;
}

/** Shows one confirmation at a time. A new request cancels one that is still open. */
export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const latestRequest = useRef<ConfirmRequest | null>(null);

  const confirm = useCallback<Confirm>(
    options =>
      new Promise(resolve => {
        const previousRequest = latestRequest.current;
        previousRequest?.resolve(false);
        latestRequest.current = { id: (previousRequest?.id ?? 0) + 1, options, resolve };
        setRequest(latestRequest.current);
      }),
    [],
  );

  const cancelConfirmation = useCallback(() => {
    latestRequest.current?.resolve(false);
    setRequest(null);
  }, []);

  function resolveRequest(isConfirmed: boolean) {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      <CancelConfirmationContext value={cancelConfirmation}>{children}</CancelConfirmationContext>
      {request && <ConfirmSheet key={request.id} {...request.options} onResult={resolveRequest} />}
    </ConfirmContext>
  );
}

interface ConfirmSheetProps extends ConfirmOptions {
  onResult(isConfirmed: boolean): void;
}

function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onResult,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'open' | 'confirmed' | 'cancelled'>('open');
  const cancel = () => setStatus('cancelled');

  return (
    <Sheet
      visible={status === 'open'}
      title={title}
      message={message}
      onClose={cancel}
      onClosed={() => onResult(status === 'confirmed')}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            onPress={() => setStatus('confirmed')}
          />
          <Button label={cancelLabel ?? t('actions.cancel')} variant="neutral" onPress={cancel} />
        </>
      }
    />
  );
}
