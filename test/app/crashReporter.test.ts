import './mockNativeModules';
import Bugsnag from '@bugsnag/react-native';
import { startCrashReporter } from '../../src/services/phone/crashReporter';

const API_KEY = 'a'.repeat(32);
const error = new Error('readReceipt failed');

beforeEach(() => jest.clearAllMocks());

test('sends an error with its metadata', () => {
  startCrashReporter(API_KEY).reportError(error, { pageCount: 2 });
  const [reportedError, onError] = Bugsnag.notify.mock.lastCall;
  const event = { addMetadata: jest.fn() };
  onError(event);
  expect(reportedError).toBe(error);
  expect(event.addMetadata).toHaveBeenCalledWith('details', { pageCount: 2 });
});

test.each([
  ['log', false],
  ['request', false],
  ['state', true],
])('onBreadcrumb for the type %s returns %s', (type, isAllowed) => {
  startCrashReporter(API_KEY);
  const [{ onBreadcrumb }] = Bugsnag.start.mock.lastCall;
  expect(onBreadcrumb({ type })).toBe(isAllowed);
});

test('logs instead of calling Bugsnag when the API key is empty', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  startCrashReporter('').reportError(error);
  expect(warn).toHaveBeenCalledWith(error, {});
  expect(Bugsnag.start).not.toHaveBeenCalled();
  expect(Bugsnag.notify).not.toHaveBeenCalled();
});
