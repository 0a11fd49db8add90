import { parseIncomingLink } from '../../services/incomingLinks';
import type { Services } from '../../services/services';
import type { Unsubscribe } from '../../types/device';
import type { AppStore, RootState } from '../createStore';
import { getDeviceKey } from '../persistence/storageKeys';
import { linkReceived, linksRestored, signInEmailCleared } from '../slices/linksSlice';
import { combineUnsubscribes, observeState, runWhile } from '../sync/syncContext';

const SIGN_IN_EMAIL_KEY = getDeviceKey('signInEmail');
const JOIN_CODE_KEY = getDeviceKey('pendingJoinCode');

/** Puts incoming links in `store`, and keeps the pending address and invitation in storage. */
export function startLinkHandling(store: AppStore, services: Services): Unsubscribe {
  const { storage, crashReporter, firebase, operatingSystem } = services;

  // Without storage the user retypes the address or reopens the invitation, so it is not fatal.
  function reportError(error: Error): void {
    crashReporter.reportError(error, { component: 'links' });
  }

  async function restoreLinks(): Promise<void> {
    const values = await storage.getMany([SIGN_IN_EMAIL_KEY, JOIN_CODE_KEY]).catch(reportError);
    store.dispatch(
      linksRestored({
        signInEmail: values?.[SIGN_IN_EMAIL_KEY] ?? null,
        joinCode: values?.[JOIN_CODE_KEY] ?? null,
      }),
    );
  }

  function persistValue(key: string, select: (state: RootState) => string | null): Unsubscribe {
    return observeState(store, select, value => {
      const write = value === null ? storage.removeItem(key) : storage.setItem(key, value);
      write.catch(reportError);
    });
  }

  function startPersisting(): Unsubscribe {
    return combineUnsubscribes(
      persistValue(SIGN_IN_EMAIL_KEY, ({ links }) => links.signInEmail),
      persistValue(JOIN_CODE_KEY, ({ links }) => links.invitationLink?.joinCode ?? null),
    );
  }

  function receiveLink(url: string): void {
    const link = parseIncomingLink(firebase.auth, url);
    if (link) {
      store.dispatch(linkReceived(link));
    }
  }

  restoreLinks();
  return combineUnsubscribes(
    operatingSystem.subscribeToLinks(receiveLink),
    runWhile(store, ({ links }) => links.isRestored, startPersisting),
    observeState(
      store,
      ({ session, links }) => session.account !== null && links.signInEmail !== null,
      isEmailObsolete => isEmailObsolete && store.dispatch(signInEmailCleared()),
    ),
  );
}
