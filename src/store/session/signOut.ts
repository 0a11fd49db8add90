import { signOutOfFirebase } from '../../services/firebase/authentication';
import type { AppThunk } from '../createStore';

/**
 * Signs out and removes all of the account's data from the phone, unsynced changes included.
 * A session that expires by itself keeps those for the account's next sign-in.
 */
export function signOut(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services, persistence }) => {
    const { account } = getState().session;
    await signOutOfFirebase(services.firebase.auth);
    if (account) {
      await persistence.clearAccount(account.userId);
    }
  };
}
