/** Stands for the noun in the form of a connector that follows its noun: "~ nélkül". */
export const NOUN_PLACEHOLDER = '~';

export interface SurfaceForm {
  text: string;
  isPostposition: boolean;
}

export interface DisplayForm {
  /** One text, or for an adjective one per gender in the order of `Grammar.genders`. */
  variants: string[];
  gender: string | undefined;
}

export function parseSurfaceForms(entry: string): SurfaceForm[] {
  return entry
    .replace(/#\w+/, '')
    .split(/[|/]/)
    .map(form => ({
      text: form.replace(NOUN_PLACEHOLDER, '').trim(),
      isPostposition: form.startsWith(NOUN_PLACEHOLDER),
    }));
}

export function parseDisplayForm(entry: string): DisplayForm {
  const [displayForm = ''] = entry.split('|');
  const [text = '', gender] = displayForm.split('#');
  return { variants: text.split('/'), gender };
}
