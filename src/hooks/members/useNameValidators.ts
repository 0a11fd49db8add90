import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { memberNameSchema, tripNameSchema } from '../../../domain/documents/fields';

/** Returns the message for an invalid name, or undefined, as react-hook-form's `validate` does. */
export type NameValidator = (name: string) => string | undefined;

/** Validates with the schemas that the server uses. */
export function useNameValidators() {
  const { t } = useTranslation('members');
  return useMemo(() => {
    function createValidator(schema: typeof memberNameSchema): NameValidator {
      return name => {
        const issue = v.safeParse(schema, name).issues?.[0];
        if (!issue) {
          return undefined;
        }
        return issue.type === 'max_length'
          ? t('nameErrors.tooLong', { maxLength: issue.requirement })
          : t('nameErrors.empty');
      };
    }
    return {
      validateMemberName: createValidator(memberNameSchema),
      validateTripName: createValidator(tripNameSchema),
    };
  }, [t]);
}
