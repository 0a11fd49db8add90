import type { InterfaceLanguage } from '../../domain/languages';
import { de } from './de/messages';
import { en } from './en/messages';
import { es } from './es/messages';
import { fr } from './fr/messages';
import { it } from './it/messages';
import { nl } from './nl/messages';
import { pl } from './pl/messages';
import { pt } from './pt/messages';

export type Messages = typeof en;

/** A language, or an English key, that is missing here is a type error. */
export const resources: Record<InterfaceLanguage, Messages> = { en, de, fr, es, it, pt, nl, pl };
