import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import Share from 'react-native-share';
import type { ShareSheet } from '../../types/device';

const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|%#]/g;

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareFile({ name, mime, bytes }) {
    const fileName = name.replace(RESERVED_FILE_NAME_CHARACTERS, '-');
    // The library's Android FileProvider exposes the cache directory.
    const path = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(path, fromByteArray(bytes), 'base64');
    await Share.open({ url: encodeURI(`file://${path}`), type: mime, failOnCancel: false });
  },
};
