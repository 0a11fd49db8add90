export interface Form {
  conceptId: string;
  /** The index key with its accents. It is empty for an implied concept. */
  key: string;
  /** The form's words in lower case, without accents. */
  words: string[];
  isPostposition: boolean;
  /** Set on a form with a dot, which may also stand for unrelated words. */
  isAbbreviation: boolean;
  /** Set on the variant of a phrase without its connectors. */
  lacksConnectors: boolean;
  /** The adjective that this noun's form also inflects. */
  adjectiveId: string | undefined;
}

/** Gives all forms one object shape, as `createTerm` does for terms. */
export function createForm({
  conceptId,
  key = '',
  words = [],
  isPostposition = false,
  isAbbreviation = false,
  lacksConnectors = false,
  adjectiveId,
}: Partial<Form> & Pick<Form, 'conceptId'>): Form {
  return { conceptId, key, words, isPostposition, isAbbreviation, lacksConnectors, adjectiveId };
}
