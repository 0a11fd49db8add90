import './mockNativeModules';
import { setGenericPassword } from 'react-native-keychain';
import { keychainStorage } from '../../src/services/phone/keychainStorage';

test('removing one key keeps the others', async () => {
  await keychainStorage.setItem('session', 'token');
  await keychainStorage.setItem('probe', '1');
  await keychainStorage.removeItem('probe');
  expect(await keychainStorage.getItem('session')).toBe('token');
  expect(await keychainStorage.getItem('probe')).toBeNull();
});

test('stores items on this device only, without biometric authentication', async () => {
  await keychainStorage.setItem('session', 'token');
  expect(setGenericPassword).toHaveBeenLastCalledWith('tabaway', 'token', {
    service: 'session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('setItem rejects when the keychain does not store the item', async () => {
  setGenericPassword.mockResolvedValueOnce(false);
  await expect(keychainStorage.setItem('session', 'token')).rejects.toThrow('setGenericPassword');
});
