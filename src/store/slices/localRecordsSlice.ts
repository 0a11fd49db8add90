import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionClosed, sessionOpened } from '../session/sessionActions';

/** JSON values by key that exist only on this phone, such as the text of an unsaved bill. */
export type LocalRecordsState = Record<string, unknown>;

export const localRecordsSlice = createSlice({
  name: 'localRecords',
  initialState: {} as LocalRecordsState,
  reducers: {
    localRecordSaved(state, action: PayloadAction<{ key: string; value: unknown }>) {
      state[action.payload.key] = action.payload.value;
    },
    localRecordRemoved(state, { payload: key }: PayloadAction<string>) {
      delete state[key];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionOpened, (_state, action) => action.payload.stored.localRecords)
      .addCase(sessionClosed, () => ({})),
});

export const { localRecordSaved, localRecordRemoved } = localRecordsSlice.actions;
