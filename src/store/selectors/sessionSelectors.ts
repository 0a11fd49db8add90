import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { resolveTranslationLanguage, type TranslationLanguage } from '../../../domain/languages';
import type { SessionStatus } from '../../types/session';
import type { RootState } from '../createStore';
import { applyToScanDrafts, applyToUser } from '../outbox/userDataOverlay';

/** A sent command is already part of `userData`, so only the pending ones are laid over it. */
export const selectPendingCommands = createSelector(
  (state: RootState) => state.outbox,
  outbox => outbox.filter(entry => entry.status === 'pending').map(entry => entry.command),
);

export const selectUser = createSelector(
  [(state: RootState) => state.userData.user, selectPendingCommands],
  (user, commands) => commands.reduce(applyToUser, user),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectScanDrafts = createSelector(
  [(state: RootState) => state.userData.scanDrafts, selectPendingCommands],
  (scanDrafts, commands) => commands.reduce(applyToScanDrafts, scanDrafts),
);

export function selectSessionStatus({ session, userData }: RootState): SessionStatus {
  if (!session.account) {
    return session.isRestoring ? 'loading' : 'signedOut';
  }
  if (userData.user) {
    return 'ready';
  }
  return userData.isProfileMissing ? 'needsProfile' : 'loading';
}

export function selectTranslationLanguage(state: RootState): TranslationLanguage {
  return resolveTranslationLanguage(selectUser(state)?.language ?? '');
}

/** Listeners run only while this is true, and restart from the cursor when it becomes true. */
export function selectIsLive({ session }: RootState): boolean {
  return session.isOnline && session.isForeground;
}
