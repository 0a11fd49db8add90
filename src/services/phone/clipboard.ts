import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../../types/device';

export const clipboard: Clipboard = {
  writeText: async text => NativeClipboard.setString(text),
  readText: () => NativeClipboard.getString(),
};
