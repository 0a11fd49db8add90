import { matchIntents } from './matchIntents';

function matchTripIds(receiptCount, statusesAndTripIds) {
  const receipts = Array.from({ length: receiptCount }, () => ({ product: 'tripPass' }));
  const intents = statusesAndTripIds.map(([status, tripId]) => ({
    product: 'tripPass',
    status,
    tripId,
  }));
  return matchIntents(receipts, intents).map(({ intent }) => intent?.tripId ?? null);
}

test('a receipt without an intent has no trip', () => {
  expect(matchTripIds(1, [])).toEqual([null]);
});

test('a paid intent precedes an older pending one', () => {
  expect(
    matchTripIds(1, [
      ['pending', 'alps'],
      ['paid', 'lisbon'],
    ]),
  ).toEqual(['lisbon']);
});

test('a receipt that could be for either of two trips gets neither', () => {
  expect(
    matchTripIds(1, [
      ['pending', 'alps'],
      ['started', 'lisbon'],
    ]),
  ).toEqual([null]);
});

test('a receipt that could be for either of two intents of one trip gets that trip', () => {
  expect(
    matchTripIds(1, [
      ['pending', 'alps'],
      ['pending', 'alps'],
    ]),
  ).toEqual(['alps']);
});

test('two receipts cover two trips', () => {
  const tripIds = matchTripIds(2, [
    ['pending', 'alps'],
    ['pending', 'lisbon'],
  ]);
  expect(tripIds.sort()).toEqual(['alps', 'lisbon']);
});

test("a pack's receipt does not take the intent of a pass", () => {
  const intent = { product: 'tripPass', status: 'paid', tripId: 'alps' };
  expect(matchIntents([{ product: 'scans10' }], [intent])[0].intent).toBeUndefined();
});
