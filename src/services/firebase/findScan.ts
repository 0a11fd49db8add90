import { collection, type Firestore, getDocsFromServer, query, where } from 'firebase/firestore';
import { decodeDocument } from '../../../domain/documents/decodeDocument';
import { type Scan, scanSchema } from '../../../domain/documents/scan';
import { withTimeout } from '../withTimeout';
import { throwAppError } from './toAppError';

/** A query, because the rules refuse to get a missing scan as they do another user's. */
export async function findScanByPageKeys(
  firestore: Firestore,
  userId: string,
  pageKeys: string[],
): Promise<Scan | null> {
  const scans = query(
    collection(firestore, 'scans'),
    where('userId', '==', userId),
    where('imageKeys', 'array-contains-any', pageKeys),
  );
  const [snapshot] = (await withTimeout(getDocsFromServer(scans)).catch(throwAppError)).docs;
  return snapshot ? decodeDocument(scanSchema, snapshot) : null;
}
