import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../locales/createI18n';
import { useNameValidators } from './useNameValidators';

function renderValidators() {
  const i18n = createI18n('en');
  return renderHook(useNameValidators, {
    wrapper: ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>,
  }).result.current;
}

test.each([
  ['   ', 'Enter a name.'],
  ['A', undefined],
  [` ${'A'.repeat(60)} `, undefined],
  ['A'.repeat(61), 'A name can have up to 60 characters.'],
])('validateTripName(%j) returns %j', (name, expectedMessage) => {
  expect(renderValidators().validateTripName(name)).toBe(expectedMessage);
});

test('validateMemberName names its own limit', () => {
  expect(renderValidators().validateMemberName('A'.repeat(41))).toBe(
    'A name can have up to 40 characters.',
  );
});
