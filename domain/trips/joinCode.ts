export const JOIN_CODE_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';
export const JOIN_CODE_LENGTH = 6;

const JOIN_CODE_PATTERN = new RegExp(`^[${JOIN_CODE_ALPHABET}]{${JOIN_CODE_LENGTH}}$`);
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
/** Unicode dashes, and the long vowel mark that a Japanese keyboard types for a hyphen. */
const DASHES = /[\u2010-\u2015\u2212\u30fc]/g;
const SEPARATORS = /[\s\-.,!*"'“”„‘’«»]/g;
const INVITATION_PATH = /\/join\/([a-z\d]{3}-?[a-z\d]{3})(?![\w%-])/i;
const LINKS = /:\/\/\S+/g;
/** Six letters or digits, or two groups of three. Only capitals may be grouped by a space. */
const CODE_CANDIDATES = /\b(?:[A-Za-z\d]{3}-?[A-Za-z\d]{3}|[A-Z\d]{3} [A-Z\d]{3})\b/g;
const LABELLED_CODE = /\b(?:code|c[oó]digo|codice|kod) ?: *([a-z\d]{3}[ -]?[a-z\d]{3})\b/i;

export function formatInvitationLink(linkOrigin: string, joinCode: string): string {
  return `${linkOrigin}/join/${joinCode}`;
}

function normalizeJoinCode(text: string): string | null {
  // The alphabet has no 0 or 1, so they can only be a misread O or I.
  const joinCode = text.replace(SEPARATORS, '').toUpperCase().replace(/0/g, 'O').replace(/1/g, 'I');
  return JOIN_CODE_PATTERN.test(joinCode) ? joinCode : null;
}

/** Returns the code of the invitation link in `text`, or null if `text` holds no such link. */
export function parseInvitationLink(text: string): string | null {
  const pathSegment = INVITATION_PATH.exec(text)?.[1];
  return pathSegment ? normalizeJoinCode(pathSegment) : null;
}

/** Tells a code from an ordinary six-letter word or a number. */
function isCodeLike(candidate: string): boolean {
  const isUpperCase = candidate === candidate.toUpperCase();
  return /[a-z]/i.test(candidate) && (isUpperCase || /\d/.test(candidate));
}

function findJoinCodeInMessage(message: string): string | null {
  const labelledCode = LABELLED_CODE.exec(message)?.[1];
  if (labelledCode) {
    return normalizeJoinCode(labelledCode);
  }
  const candidates = message.match(CODE_CANDIDATES) ?? [];
  const [joinCode, ...otherCodes] = new Set(candidates.filter(isCodeLike).map(normalizeJoinCode));
  return joinCode && otherCodes.length === 0 ? joinCode : null;
}

/**
 * Returns the join code in a typed code, a pasted link or a pasted message.
 * Returns null if `input` holds no code, or several possible ones.
 */
export function extractJoinCode(input: string): string | null {
  const text = input.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').replace(DASHES, '-');
  return (
    parseInvitationLink(text) ??
    normalizeJoinCode(text) ??
    findJoinCodeInMessage(text.replace(LINKS, ' '))
  );
}
