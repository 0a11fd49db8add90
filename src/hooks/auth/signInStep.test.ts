import { getSignInStep } from './signInStep';

test('asks for the address when a link arrives without one', () => {
  expect(getSignInStep({ hasEmail: false, hasLink: true, errorCode: undefined })).toBe(
    'needsEmail',
  );
});

test("ignores the last link's error after a resend has cleared that link", () => {
  expect(getSignInStep({ hasEmail: true, hasLink: false, errorCode: 'signInLinkExpired' })).toBe(
    'awaitingLink',
  );
});

test.each([
  [undefined, 'signingIn'],
  ['signInEmailMismatch', 'needsEmail'],
  ['offline', 'requestFailed'],
  ['unavailable', 'requestFailed'],
  ['tooManyAttempts', 'requestFailed'],
  ['signInLinkExpired', 'linkRejected'],
  ['signInLinkInvalid', 'linkRejected'],
  ['permissionDenied', 'linkRejected'],
  ['unknown', 'linkRejected'],
] as const)('maps the error code %s to the step %s', (errorCode, expectedStep) => {
  expect(getSignInStep({ hasEmail: true, hasLink: true, errorCode })).toBe(expectedStep);
});
