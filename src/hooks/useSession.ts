import type { User } from '../../domain/documents/user';
import type { TranslationLanguage } from '../../domain/languages';
import {
  selectSessionStatus,
  selectTranslationLanguage,
  selectUser,
} from '../store/selectors/sessionSelectors';
import type { Account, SessionStatus } from '../types/session';
import { useAppSelector } from './useAppStore';

export function useSessionStatus(): SessionStatus {
  return useAppSelector(selectSessionStatus);
}

export function useAccount(): Account | null {
  return useAppSelector(state => state.session.account);
}

export function useUser(): User | null {
  return useAppSelector(selectUser);
}

/** The key of a line's `translations` that this user reads. */
export function useTranslationLanguage(): TranslationLanguage {
  return useAppSelector(selectTranslationLanguage);
}

export function useIsOnline(): boolean {
  return useAppSelector(state => state.session.isOnline);
}
