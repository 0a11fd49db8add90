import { useTranslation } from 'react-i18next';
import { MAX_MEMBERS_PER_TRIP } from '../../../domain/limits';
import { isActiveMember } from '../../../domain/permissions';
import { createId } from '../../services/createId';
import { useErrorMessage } from '../useErrorMessage';
import { useSubmitCommand } from '../useOutbox';
import { useToast } from '../useToast';
import { useMembers } from '../useTripData';
import { findDuplicateName, splitNames } from './memberNames';
import { useNameValidators } from './useNameValidators';

/** Both functions take the field's text, which may hold several names. */
export function useAddPlaceholders(tripId: string) {
  const { t } = useTranslation('members');
  const getErrorMessage = useErrorMessage();
  const { showError } = useToast();
  const { validateMemberName } = useNameValidators();
  const submitCommand = useSubmitCommand();
  const members = useMembers(tripId).filter(isActiveMember);

  function validateNames(text: string): string | undefined {
    const names = splitNames(text);
    if (names.length === 0) {
      return t('nameErrors.empty');
    }
    if (members.length + names.length > MAX_MEMBERS_PER_TRIP) {
      return getErrorMessage({ code: 'memberLimitReached' });
    }
    const existingNames = members.map(member => member.name);
    const duplicateName = findDuplicateName(names, existingNames);
    return duplicateName
      ? t('nameErrors.duplicate', { name: duplicateName })
      : names.map(validateMemberName).find(message => message !== undefined);
  }

  function addPlaceholders(text: string): void {
    for (const name of splitNames(text)) {
      submitCommand({ type: 'addPlaceholder', tripId, memberId: createId(), name }).catch(
        showError,
      );
    }
  }

  return { members, validateNames, addPlaceholders };
}
