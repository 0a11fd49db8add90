import { sendSignInLinkToEmail } from 'firebase/auth';
import { sendSignInLink } from './authentication';

// The Auth emulator sends no mail and does not record the requested language.
jest.mock('firebase/auth', () => ({ sendSignInLinkToEmail: jest.fn() }));

test('the sign-in mail is requested in the interface language', async () => {
  let requestedLanguage;
  sendSignInLinkToEmail.mockImplementation(async auth => {
    requestedLanguage = auth.languageCode;
  });

  await sendSignInLink({ languageCode: null }, {}, 'mia@example.com', 'de-CH');

  expect(requestedLanguage).toBe('de');
});
