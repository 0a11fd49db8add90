import './mockNativeModules';
import { renderRootComponent } from './renderRootComponent';
import '../../index';
import Bugsnag from '@bugsnag/react-native';
import { screen, waitFor } from '@testing-library/react-native';
import { getGenericPassword } from 'react-native-keychain';
import { App } from '../../App';
import { WelcomeScreen } from '../../src/screens/auth/WelcomeScreen';

jest.mock(
  '../../release/settings.json',
  () => require('../support/releaseSettings').COMPLETE_SETTINGS,
);

const getServices = () => screen.UNSAFE_getByType(App).props.services;

beforeEach(async () => {
  renderRootComponent();
  await waitFor(() => screen.UNSAFE_getByType(WelcomeScreen), { timeout: 60_000 });
});

test('starts Bugsnag and reaches the welcome screen without an error report', () => {
  expect(Bugsnag.start).toHaveBeenCalledTimes(1);
  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

test('takes the project and the link origin from the release settings', () => {
  const { firebase, settings } = getServices();
  expect(firebase.firestore.app.options.projectId).toBe('tabaway-example');
  expect(settings.linkOrigin).toBe('https://links.example.com');
});

test('reads the Firebase Auth session from the keychain', () => {
  expect(getGenericPassword).toHaveBeenCalledWith({
    service: 'firebase:authUser:example-key:[DEFAULT]',
  });
});

test('passes no stand-in to App', () => {
  const { firebase, mediaStore, createBilling } = getServices();
  expect(firebase.auth.emulatorConfig).toBeNull();
  expect(mediaStore).toBeNull();
  expect(createBilling).toBeNull();
});
