import 'dayjs/locale/de';
import 'dayjs/locale/es';
import 'dayjs/locale/fr';
import 'dayjs/locale/it';
import 'dayjs/locale/nl';
import 'dayjs/locale/pl';
import 'dayjs/locale/pt';
import type { InterfaceLanguage } from '../../domain/languages';

/** Separators and Day.js patterns. They are data because Hermes's Intl differs by platform. */
interface LocaleFormats {
  decimalSeparator: string;
  groupSeparator: string;
  day: string;
  dayMonth: string;
  dayMonthYear: string;
  fullDay: string;
}

const NO_BREAK_SPACE = '\u00A0';

const DEFAULT_FORMATS: LocaleFormats = {
  decimalSeparator: ',',
  groupSeparator: '.',
  day: 'D',
  dayMonth: 'D MMM',
  dayMonthYear: 'D MMM YYYY',
  fullDay: 'dddd D MMMM YYYY',
};

const IBERIAN_FORMATS = { ...DEFAULT_FORMATS, fullDay: 'dddd, D [de] MMMM [de] YYYY' };

export const LOCALE_FORMATS: Record<InterfaceLanguage, LocaleFormats> = {
  en: { ...DEFAULT_FORMATS, decimalSeparator: '.', groupSeparator: ',' },
  de: {
    ...DEFAULT_FORMATS,
    day: 'D.',
    dayMonth: 'D. MMM',
    dayMonthYear: 'D. MMM YYYY',
    fullDay: 'dddd, D. MMMM YYYY',
  },
  fr: { ...DEFAULT_FORMATS, groupSeparator: NO_BREAK_SPACE },
  es: IBERIAN_FORMATS,
  it: DEFAULT_FORMATS,
  pt: { ...IBERIAN_FORMATS, groupSeparator: NO_BREAK_SPACE },
  nl: DEFAULT_FORMATS,
  pl: { ...DEFAULT_FORMATS, groupSeparator: NO_BREAK_SPACE, fullDay: 'dddd, D MMMM YYYY' },
};
