// Import this module first: it replaces every library that needs native code.

jest.mock('@bugsnag/react-native', () => ({ start: jest.fn(), notify: jest.fn() }));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@dr.pogodin/react-native-fs', () => {
  const files = new Map();
  const normalizePath = path => path.replace(/^file:\/\//, '');

  function getContent(path) {
    if (!files.has(normalizePath(path))) {
      throw new Error(`ENOENT: ${path}`);
    }
    return files.get(normalizePath(path));
  }

  return {
    CachesDirectoryPath: '/cache',
    DocumentDirectoryPath: '/documents',
    mkdir: async () => {},
    exists: async path => files.has(normalizePath(path)),
    stat: async path => ({ size: getContent(path).length }),
    readFile: async (path, encoding) => getContent(path).toString(encoding),
    async writeFile(path, content, encoding) {
      files.set(normalizePath(path), Buffer.from(content, encoding));
    },
    async unlink(path) {
      getContent(path);
      files.delete(normalizePath(path));
    },
  };
});

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  isErrorWithCode: error => 'code' in error,
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { pdf: 'application/pdf' },
}));

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: jest.fn(async ({ service }) => credentialsByService.get(service) ?? false),
    resetGenericPassword: jest.fn(async ({ service }) => credentialsByService.delete(service)),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      credentialsByService.set(service, { username, password });
      return { service };
    }),
  };
});

jest.mock('react-native-localize', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-GB' }]),
  getCurrencies: jest.fn(() => ['GBP']),
}));

jest.mock('react-native-share', () => ({ open: jest.fn() }));

jest.mock('react-native-vision-camera', () => ({
  Camera: Object.assign(() => null, {
    getCameraPermissionStatus: jest.fn(),
    requestCameraPermission: jest.fn(),
  }),
  useCameraDevice: jest.fn(),
  useCodeScanner: codeScanner => codeScanner,
}));
