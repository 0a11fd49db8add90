import { buildBill } from '../../../test/support/builders';
import { advanceCursor, getSyncStart, SYNC_OVERLAP_MS } from './syncCursor';

const UPDATED_AT = 5_000_000;
const changes = { bills: [buildBill({ updatedAt: UPDATED_AT })] };
const cursor = advanceCursor(undefined, changes, 0);

test('the first sync reads everything', () => {
  expect(getSyncStart(undefined)).toBe(0);
});

test('the next sync reads the overlap before the newest document again', () => {
  expect(getSyncStart(cursor)).toBe(UPDATED_AT - SYNC_OVERLAP_MS);
});

test('a sync within the overlap does not complete it', () => {
  const nextCursor = advanceCursor(cursor, changes, SYNC_OVERLAP_MS - 1);
  expect(getSyncStart(nextCursor)).toBe(UPDATED_AT - SYNC_OVERLAP_MS);
});

test('a sync after the overlap completes it', () => {
  const nextCursor = advanceCursor(cursor, changes, SYNC_OVERLAP_MS + 1);
  expect(getSyncStart(nextCursor)).toBe(UPDATED_AT);
});

test('a document that committed late does not move the cursor back', () => {
  const lateChanges = { bills: [buildBill({ updatedAt: UPDATED_AT - 10 })] };
  expect(advanceCursor(cursor, lateChanges, 1).newestUpdatedAt).toBe(UPDATED_AT);
});
