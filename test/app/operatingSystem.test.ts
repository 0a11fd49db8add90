import './mockNativeModules';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState, Linking } from 'react-native';
import { getCurrencies, getLocales } from 'react-native-localize';
import { operatingSystem } from '../../src/services/phone/operatingSystem';

const INITIAL_URL = 'tabaway://join/K7M2QX';
const listener = jest.fn();

beforeEach(() => jest.clearAllMocks());

test('getLanguageTag returns the first preferred locale', () => {
  getLocales.mockReturnValue([{ languageTag: 'de-CH' }, { languageTag: 'en-US' }]);
  expect(operatingSystem.getLanguageTag()).toBe('de-CH');
});

test.each([
  [['CHF', 'USD'], 'CHF'],
  [[], null],
])('getCurrency maps %j to %s', (currencies, expectedCurrency) => {
  getCurrencies.mockReturnValue(currencies);
  expect(operatingSystem.getCurrency()).toBe(expectedCurrency);
});

describe('subscribeToLinks', () => {
  test('emits the initial URL and later URLs', async () => {
    Linking.getInitialURL.mockResolvedValue(INITIAL_URL);
    operatingSystem.subscribeToLinks(listener);
    await flushPromises();
    const [, emitUrl] = Linking.addEventListener.mock.lastCall;
    emitUrl({ url: 'tabaway://join/AAAAAA' });
    expect(listener.mock.calls).toEqual([[INITIAL_URL], ['tabaway://join/AAAAAA']]);
  });

  test('emits nothing after a launch without a URL', async () => {
    Linking.getInitialURL.mockResolvedValue(null);
    operatingSystem.subscribeToLinks(listener);
    await flushPromises();
    expect(listener).not.toHaveBeenCalled();
  });

  test('does not emit the initial URL after unsubscribing', async () => {
    Linking.getInitialURL.mockResolvedValue(INITIAL_URL);
    const unsubscribe = operatingSystem.subscribeToLinks(listener);
    unsubscribe();
    await flushPromises();
    expect(listener).not.toHaveBeenCalled();
  });
});

test('subscribeToForeground ignores the inactive state', () => {
  operatingSystem.subscribeToForeground(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'active'].forEach(state => emitAppState(state));
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('openAppSettings opens the system settings', async () => {
  await operatingSystem.openAppSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});
