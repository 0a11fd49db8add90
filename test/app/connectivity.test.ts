import './mockNativeModules';
import NetInfo from '@react-native-community/netinfo';
import { connectivity } from '../../src/services/phone/connectivity';

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('maps the state %j to isOnline %s', (state, isOnline) => {
  const listener = jest.fn();
  connectivity.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState(state);
  expect(listener.mock.calls).toEqual([[isOnline]]);
});

test('unsubscribing removes the NetInfo listener', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValue(removeListener);
  const unsubscribe = connectivity.subscribe(jest.fn());
  unsubscribe();
  expect(removeListener).toHaveBeenCalled();
});
