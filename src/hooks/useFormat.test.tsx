import { act, renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../locales/createI18n';
import { useFormat } from './useFormat';

test('formatting follows a change of the interface language', async () => {
  const i18n = createI18n('en-GB');
  const { result } = renderHook(useFormat, {
    wrapper: ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>,
  });

  await act(() => i18n.changeLanguage('de'));

  expect(result.current.formatMoney(123450, 'EUR')).toBe('1.234,50 EUR');
});
