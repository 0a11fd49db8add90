import { linkReceived, linksRestored, linksSlice } from './linksSlice';

const restoreAction = linksRestored({ signInEmail: null, joinCode: 'STORED' });

test('restores a stored invitation', () => {
  expect(linksSlice.reducer(undefined, restoreAction).invitationLink?.joinCode).toBe('STORED');
});

test('prefers the link that launched the app to a stored invitation', () => {
  const state = linksSlice.reducer(
    undefined,
    linkReceived({ type: 'invitation', joinCode: 'LAUNCH' }),
  );
  expect(linksSlice.reducer(state, restoreAction).invitationLink?.joinCode).toBe('LAUNCH');
});
