import { getAuth } from 'firebase-admin/auth';
import { onRequest, type Request } from 'firebase-functions/https';
import { MAX_FILE_BYTES } from '../../domain/limits';
import { type MediaStore, parsePageKey } from '../../domain/media';
import { runReadOnlyTransaction } from '../../functions/src/common/documents';
import { findMembership } from '../../functions/src/trips/membership';

/** Returns the HTTP status that refuses `request`, or null if a member of the key's trip sent it. */
async function findRefusalStatus(request: Request, key: string): Promise<number | null> {
  const idToken = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  const user = await getAuth()
    .verifyIdToken(idToken)
    .catch(() => null);
  if (!user) {
    return 401;
  }
  const tripId = parsePageKey(key)?.tripId;
  if (!tripId) {
    return 400;
  }
  const membership = await runReadOnlyTransaction(transaction =>
    findMembership(transaction, tripId, user.uid),
  );
  return membership ? null : 403;
}

/** Serves PUT, GET and DELETE on /devMedia/<key>, with a Firebase ID token as the bearer token. */
export function createDevMedia(mediaStore: MediaStore) {
  return onRequest({ cors: true }, async (request, response) => {
    const key = request.path.slice(1);
    const refusalStatus = await findRefusalStatus(request, key);
    if (refusalStatus !== null) {
      response.sendStatus(refusalStatus);
    } else if (request.method === 'GET') {
      const file = await mediaStore.get(key);
      if (file) {
        response.type(file.mime).send(Buffer.from(file.bytes));
      } else {
        response.sendStatus(404);
      }
    } else if (request.method === 'PUT' && request.rawBody.length > MAX_FILE_BYTES) {
      response.sendStatus(413);
    } else if (request.method === 'PUT') {
      await mediaStore.put(
        key,
        request.rawBody,
        request.get('Content-Type') ?? 'application/octet-stream',
      );
      response.sendStatus(204);
    } else if (request.method === 'DELETE') {
      await mediaStore.delete(key);
      response.sendStatus(204);
    } else {
      response.sendStatus(405);
    }
  });
}
