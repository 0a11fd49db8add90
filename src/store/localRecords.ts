import * as v from 'valibot';
import type { AppThunk } from './createStore';
import { localRecordRemoved, localRecordSaved } from './slices/localRecordsSlice';

/** Returns null when `storedValue` is absent or does not match `schema`. */
export function parseLocalRecord<Schema extends v.GenericSchema>(
  schema: Schema,
  storedValue: unknown,
): v.InferOutput<Schema> | null {
  const result = v.safeParse(schema, storedValue);
  return result.success ? result.output : null;
}

/** A null `value` removes the record. Resolves when the change is in storage. */
export function saveLocalRecord(key: string, value: unknown): AppThunk<Promise<void>> {
  return (dispatch, _getState, { persistence }) => {
    dispatch(value === null ? localRecordRemoved(key) : localRecordSaved({ key, value }));
    return persistence.flush();
  };
}
