import './mockNativeModules';
import NativeClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from '../../src/services/phone/clipboard';

test('writeText sets the system clipboard', async () => {
  await clipboard.writeText('K7M2QX');
  expect(NativeClipboard.setString).toHaveBeenCalledWith('K7M2QX');
});

test('readText returns the content of the system clipboard', async () => {
  NativeClipboard.getString.mockResolvedValue('K7M2QX');
  expect(await clipboard.readText()).toBe('K7M2QX');
});
