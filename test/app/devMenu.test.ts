import './mockNativeModules';
import { parseActionCodeURL } from 'firebase/auth';
import { Alert, DevSettings, Linking } from 'react-native';
import { createDevServices } from '../../dev/phone/createDevServices';
import { addDevMenuItems } from '../../dev/phone/devMenu';
import { PHONE_DEV_SETTINGS } from '../../dev/phone/settings';

jest.mock('react-native/Libraries/Utilities/DevSettings', () => ({
  default: { addMenuItem: jest.fn() },
}));

const SIGN_IN_MAIL = {
  requestType: 'EMAIL_SIGNIN',
  oobLink: 'http://127.0.0.1:7401/emulator/action?mode=signIn&oobCode=code-1&apiKey=key',
};

const menuItems = new Map();
const fetchMock = jest.spyOn(globalThis, 'fetch');
const alertMock = jest.spyOn(Alert, 'alert').mockImplementation(() => {});

beforeAll(() => {
  DevSettings.addMenuItem.mockImplementation((title, handler) => menuItems.set(title, handler));
  const { firebase } = createDevServices(PHONE_DEV_SETTINGS);
  addDevMenuItems(firebase.auth, PHONE_DEV_SETTINGS.address);
});

test('a test login requests its sign-in link from the Auth emulator', async () => {
  fetchMock.mockResolvedValue(
    Response.json({ error: { message: 'QUOTA_EXCEEDED' } }, { status: 400 }),
  );
  await menuItems.get('Sign in as Alex')();
  const [url, { body }] = fetchMock.mock.lastCall;
  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:7401\/.*sendOobCode/);
  expect(JSON.parse(body).email).toBe('alex@example.com');
});

test('opens the latest sign-in link through the app scheme', async () => {
  fetchMock.mockResolvedValue(Response.json({ oobCodes: [SIGN_IN_MAIL] }));
  await menuItems.get('Open the latest sign-in link')();
  const [url] = Linking.openURL.mock.lastCall;
  expect(url).toMatch(/^tabaway:/);
  expect(parseActionCodeURL(url)).toMatchObject({ operation: 'EMAIL_SIGNIN', code: 'code-1' });
});

test('shows an alert when there is no sign-in link', async () => {
  fetchMock.mockResolvedValue(Response.json({ oobCodes: [] }));
  await menuItems.get('Open the latest sign-in link')();
  expect(alertMock).toHaveBeenLastCalledWith(
    'Open the latest sign-in link',
    expect.stringContaining('no unused sign-in link'),
  );
});
