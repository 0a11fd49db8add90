import fc from 'fast-check';
import {
  extractJoinCode,
  formatInvitationLink,
  JOIN_CODE_ALPHABET,
  JOIN_CODE_LENGTH,
  parseInvitationLink,
} from './joinCode';

const ORIGIN = 'https://tabaway.example';

describe('extractJoinCode', () => {
  test.each([
    'K7M2QX',
    'k7m2qx',
    ' K7M 2QX\n',
    'K7M-2QX',
    'K7M – 2QX',
    'k 7 m 2 q x',
    'Ｋ７Ｍー２ＱＸ',
    '\u200eK7M2QX\u200b',
    '“K7M2QX”.',
    `${ORIGIN}/join/K7M2QX`,
    `${ORIGIN}/join/k7m2qx/?utm_source=chat`,
    'tabaway.example/join/K7M2QX',
    `Join "ALPS26" on Tabaway: ${ORIGIN}/join/K7M2QX. See you!`,
    'Join our trip Lisbon 202627, please: K7M2QX',
    'Join "ALPS26" on Tabaway. Code: k7m 2qx',
    'the code is K7M 2QX, see you',
    'コードはK7M2QXです',
  ])('finds the code in %j', input => {
    expect(extractJoinCode(input)).toBe('K7M2QX');
  });

  test('reads 0 and 1, which are not in the alphabet, as O and I', () => {
    expect(extractJoinCode('R0M1NA')).toBe('ROMINA');
  });

  test.each([
    '',
    'K7M2Q',
    'K7M2QXX',
    'K7M2QÄ',
    'see you in Lisbon',
    'either K7M2QX or B4D9TT',
    `${ORIGIN}/join/`,
    `${ORIGIN}/join/K7M2QXX`,
    `${ORIGIN}/join/%E0%A4%A`,
    `${ORIGIN}/__/auth/links?oobCode=K7M2QX`,
  ])('finds no code in %j', input => {
    expect(extractJoinCode(input)).toBeNull();
  });
});

describe('parseInvitationLink', () => {
  test('returns the code of any formatted link', () => {
    const unit = fc.constantFrom(...JOIN_CODE_ALPHABET);
    const joinCodes = fc.string({ unit, minLength: JOIN_CODE_LENGTH, maxLength: JOIN_CODE_LENGTH });
    fc.assert(
      fc.property(joinCodes, joinCode => {
        expect(parseInvitationLink(formatInvitationLink(ORIGIN, joinCode))).toBe(joinCode);
      }),
      { seed: 7 },
    );
  });

  test('does not take a bare code for a link', () => {
    expect(parseInvitationLink('K7M2QX')).toBeNull();
  });
});
