import { defineRequest } from './baseApi';

const ALEX = { userId: 'user-alex' };
const MIA = { userId: 'user-mia' };

/** Sends a request as `sender`, whose reply arrives while `receiver` is signed in. */
function sendRequest({ sender = ALEX, receiver = ALEX, isOnline = true }) {
  let session = { isOnline, account: sender };
  const { queryFn } = defineRequest(async () => {
    session = { isOnline, account: receiver };
    return 'reply';
  });
  return queryFn(undefined, { extra: {}, getState: () => ({ session }) } as never);
}

test('returns the reply to its sender', async () => {
  expect(await sendRequest({})).toEqual({ data: 'reply' });
});

test('returns the reply of a request that signs in', async () => {
  expect(await sendRequest({ sender: null })).toEqual({ data: 'reply' });
});

test('withholds the reply from the next account', async () => {
  expect(await sendRequest({ receiver: MIA })).toEqual({ error: { code: 'unauthenticated' } });
});

test('fails at once when offline', async () => {
  expect(await sendRequest({ isOnline: false })).toEqual({ error: { code: 'offline' } });
});
