import './environment';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { User } from '../../domain/documents/user';
import { PROJECT_ID } from '../../dev/standIns/emulatorAddress';

const adminApp = getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });

/** Bypasses the security rules. All test files share the database, so never clear it. */
export const adminFirestore = getFirestore(adminApp);
export const adminAuth = getAuth(adminApp);

export type UserCounters = Partial<
  Pick<User, 'freeScansLeft' | 'packScansLeft' | 'passCreditsLeft'>
>;

export async function setUserCounters({ userId }: { userId: string }, counters: UserCounters) {
  await adminFirestore.doc(`users/${userId}`).update(counters);
}

export async function getUserCounters({ userId }: { userId: string }): Promise<UserCounters> {
  const snapshot = await adminFirestore.doc(`users/${userId}`).get();
  const { freeScansLeft, packScansLeft, passCreditsLeft } = snapshot.data() as User;
  return { freeScansLeft, packScansLeft, passCreditsLeft };
}

/** Makes `readReceipt` fail for one trip, or work again. */
export async function setReaderFault(tripId: string, isFaulted: boolean) {
  const faultDocument = adminFirestore.doc(`devReaderFaults/${tripId}`);
  await (isFaulted ? faultDocument.set({}) : faultDocument.delete());
}
