import * as v from 'valibot';

const INVISIBLE_CHARACTERS = /[\u200b-\u200f\u202a-\u202e]/g;
/** Keyboards insert a space after a dot or a suggestion. Any other space is ambiguous. */
const SPACED_PUNCTUATION = /\s*([@.])\s*/g;

// `rfcEmail` accepts an apostrophe, which `email` does not, but also a host without a dot.
const emailSchema = v.pipe(v.string(), v.maxLength(254), v.rfcEmail(), v.regex(/@.+\.[^.]{2,}$/));

/** Returns the address in lower case, or null if `input` is not an e-mail address. */
export function parseEmail(input: string): string | null {
  const email = input
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .trim()
    .replace(SPACED_PUNCTUATION, '$1')
    .replace(/\.$/, '')
    .toLowerCase();
  return v.is(emailSchema, email) ? email : null;
}
