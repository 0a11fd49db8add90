import { initializeApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { findSignInLink, parseIncomingLink } from './incomingLinks';

const ORIGIN = 'https://links.example.com';
const ACTION_URL = `${ORIGIN}/__/auth/action?apiKey=key&mode=signIn&oobCode=code`;
const SIGN_IN_URL = `${ORIGIN}/__/auth/links?link=${encodeURIComponent(ACTION_URL)}`;

const auth = getAuth(initializeApp({ apiKey: 'key' }));

describe('parseIncomingLink', () => {
  test.each([SIGN_IN_URL, `${ORIGIN}/__/auth/links?link=https%3`])(
    'reads %s as a sign-in link',
    url => {
      expect(parseIncomingLink(auth, url)).toEqual({ type: 'signIn', url });
    },
  );

  test.each([`${ORIGIN}/join/K7M2QX`, `${ORIGIN}/join/k7m2qx/?fbclid=1`, 'tabaway://join/K7M2QX'])(
    'reads the code of %s',
    url => {
      expect(parseIncomingLink(auth, url)).toEqual({ type: 'invitation', joinCode: 'K7M2QX' });
    },
  );

  test.each([`${ORIGIN}/join/K7M`, `${ORIGIN}/join/K7M2QXX`, `${ORIGIN}/join/%`, 'tabaway://join'])(
    'reads %s as an invitation without a code',
    url => {
      expect(parseIncomingLink(auth, url)).toEqual({ type: 'invitation', joinCode: null });
    },
  );

  test.each([ORIGIN, 'tabaway://', ''])('ignores %j', url => {
    expect(parseIncomingLink(auth, url)).toBeNull();
  });
});

describe('findSignInLink', () => {
  test('finds the link in a pasted mail', () => {
    const mail = `See ${ORIGIN}\nSign in: <${SIGN_IN_URL}>\nThanks`;
    expect(findSignInLink(auth, mail)?.url).toBe(SIGN_IN_URL);
  });

  test('accepts the address that a browser was redirected to', () => {
    const url = `${ORIGIN}/?apiKey=key&oobCode=code&mode=signIn&lang=en`;
    expect(findSignInLink(auth, url)?.url).toBe(url);
  });

  test('returns null for text without a sign-in link', () => {
    expect(findSignInLink(auth, `${ORIGIN}/join/K7M2QX`)).toBeNull();
  });
});
