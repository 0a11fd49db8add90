import { useEffect } from 'react';
import { type DefaultValues, useForm } from 'react-hook-form';
import type { BillValues } from '../../forms/billDraft';

/** Keeps text that is on its way to being valid, such as the "." of ".50", from showing an error. */
const ERROR_DELAY_MS = 500;

/** Returns the form and its current values. Amounts are validated again in each new currency. */
export function useBillForm<Values extends BillValues>(defaultValues: DefaultValues<Values>) {
  const form = useForm<Values>({ defaultValues, mode: 'onChange', delayError: ERROR_DELAY_MS });
  const { watch, trigger } = form;
  const values = watch();

  useEffect(() => {
    trigger();
  }, [trigger, values.currency]);

  return { form, values };
}
