import { data as isoCurrencies } from 'currency-codes';
import type { InterfaceLanguage } from '../../domain/languages';
import { getCurrencyName, SELECTABLE_CURRENCIES } from './displayNames';
import { createSearchMatcher } from './searchText';

const countriesByCurrency = new Map(
  isoCurrencies.map(({ code, countries }) => [code, countries.join(' ')]),
);

/** Returns matches by code first, then by name in `language`, then by English name or country. */
export function searchCurrencies(language: InterfaceLanguage, query: string): string[] {
  const matchesQuery = createSearchMatcher(query);
  const findMatches = (getText: (currency: string) => string) =>
    SELECTABLE_CURRENCIES.filter(currency => matchesQuery(getText(currency)));

  return Array.from(
    new Set([
      ...findMatches(currency => currency),
      ...findMatches(currency => `${currency} ${getCurrencyName(language, currency)}`),
      ...findMatches(
        currency => `${getCurrencyName('en', currency)} ${countriesByCurrency.get(currency)}`,
      ),
    ]),
  );
}
