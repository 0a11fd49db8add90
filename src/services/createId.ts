import { customAlphabet } from 'nanoid/non-secure';

const ID_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const ID_LENGTH = 20;

const generateId = customAlphabet(ID_ALPHABET, ID_LENGTH);

/** Returns an id for a document or a command. It is unique, not secret. */
export function createId(): string {
  return generateId();
}
