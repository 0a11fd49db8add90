export interface Account {
  userId: string;
  email: string;
}

/** 'loading' also covers a signed-in account whose user document has not arrived yet. */
export type SessionStatus = 'loading' | 'signedOut' | 'needsProfile' | 'ready';
