function getStorageKey(email: string): string {
  return `signInRequester.${email}`;
}

/** Returns the name of the phone that last requested a sign-in link for `email`. */
export function loadSignInRequester(email: string): string | null {
  return localStorage.getItem(getStorageKey(email));
}

export function saveSignInRequester(email: string, phoneName: string): void {
  localStorage.setItem(getStorageKey(email), phoneName);
}
