import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../domain/documents/trip';

/** Returns a function that gives a member's name, as "Alex (you)" for `ownMemberId`. */
export function useMemberLabel(ownMemberId: string | null | undefined) {
  const { t } = useTranslation();
  return useCallback(
    ({ id, name }: Pick<Member, 'id' | 'name'>) =>
      id === ownMemberId ? t('nameWithYou', { name }) : name,
    [ownMemberId, t],
  );
}
