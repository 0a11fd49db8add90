import { WITH_CONNECTOR, WITHOUT_CONNECTOR } from './concepts/concepts';

/** Stands for the noun that a form attaches to: "~ nélkül", "Birnen~", "~ z łososia". */
export const NOUN_PLACEHOLDER = '~';
/** Marks a form that has this meaning only as the sole word of a line: "=Super". */
export const SOLE_WORD_MARKER = '=';
/** Marks a form that has this meaning only after or before a food: "+cortado", "Berliner+". */
export const FOOD_MARKER = '+';
/** Marks a form that has this meaning only on a shop's line: "$patatine". */
export const SHOP_MARKER = '$';
/** Marks a form that has this meaning only after a cold drink and a connector: "^Eis". */
export const DRINK_MARKER = '^';
/** Marks a display form that is not recognised, since it belongs to another concept: "*purée". */
const DISPLAY_ONLY_MARKER = '*';
/** Marks the case that a noun takes after "with": ">Pilzen". */
const WITH_CASE_MARKER = '>';
/** Marks the case that a noun takes after "without": "<cukru". */
const WITHOUT_CASE_MARKER = '<';

export interface SurfaceForm {
  /** Keeps the markers that restrict matching, and the placeholder of a compound's first part. */
  text: string;
  isPostposition: boolean;
}

export interface DisplayForm {
  /** One text, or for an adjective one per gender in the order of `Grammar.genders`. */
  variants: string[];
  gender?: string;
  /** How the noun qualifies another, which the placeholder stands for. */
  modifierPattern?: string;
  /** The noun's form after a connector, by the connector's id. */
  cases: Record<string, string | undefined>;
}

function parseSurfaceForm(form: string): SurfaceForm {
  if (!/[<>~]/.test(form)) {
    return { text: form, isPostposition: false };
  }
  const text = form.replace(/^[<>~]|~(?<!\p{sc=Latin}~)$/u, '').trim();
  return { text, isPostposition: form.startsWith(NOUN_PLACEHOLDER) };
}

export function parseSurfaceForms(entry: string): SurfaceForm[] {
  const variantSeparator = entry.startsWith(DISPLAY_ONLY_MARKER) ? `|${DISPLAY_ONLY_MARKER}` : '|';
  return entry
    .replace(/#\w+/, '')
    .replaceAll('/', variantSeparator)
    .split('|')
    .map(parseSurfaceForm);
}

/** Returns the first variant of the display form, without parsing the other forms of `entry`. */
export function getDisplayText(entry: string): string {
  return /[^*#/|]+/.exec(entry)?.[0] ?? '';
}

function readDisplayForm(entry: string): DisplayForm {
  const [displayForm = '', ...otherForms] = entry.split('|');
  const [text = '', gender] = displayForm.replace(DISPLAY_ONLY_MARKER, '').split('#');
  const findCase = (marker: string) => otherForms.find(form => form.startsWith(marker))?.slice(1);
  return {
    variants: text.split('/'),
    gender,
    modifierPattern: otherForms.find(form => form.includes(NOUN_PLACEHOLDER)),
    cases: {
      [WITH_CONNECTOR]: findCase(WITH_CASE_MARKER),
      [WITHOUT_CONNECTOR]: findCase(WITHOUT_CASE_MARKER),
    },
  };
}

const displayForms = new Map<string, DisplayForm>();

/** Caches its result, since common entries have hundreds of forms. */
export function parseDisplayForm(entry: string): DisplayForm {
  let displayForm = displayForms.get(entry);
  if (!displayForm) {
    displayForm = readDisplayForm(entry);
    displayForms.set(entry, displayForm);
  }
  return displayForm;
}
