// Tests get a copy of process.env, so the reader's own assignment would not reach ONNX Runtime.
process.env.ORT_DISABLE_TELEMETRY = '1';

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(\\.cache|\\.dev-data|functions/build|functions/lib)/'],
};

const nodeOptions = {
  ...sharedOptions,
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

/** Packages whose React Native entry is an ES module or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr\\.pogodin',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'lucide-react-native',
  'standard-navigation',
  '@?firebase',
];

module.exports = {
  projects: [
    {
      ...nodeOptions,
      displayName: 'unit',
      testMatch: ['<rootDir>/(domain|src|functions/src|dev|hosting|release)/**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/test/app/**/*.test.ts'],
      resolver: '<rootDir>/test/support/appResolver.js',
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpAppTest.ts'],
    },
    {
      ...nodeOptions,
      displayName: 'reader',
      testEnvironment: '<rootDir>/test/support/readerEnvironment.js',
      testMatch: ['<rootDir>/test/reader/**/*.test.ts'],
      // Looking up a global through the sandbox is slow, and pixel loops call Math constantly.
      sandboxInjectedGlobals: ['Math'],
    },
    {
      ...nodeOptions,
      displayName: 'emulator',
      testMatch: ['<rootDir>/test/(rules|functions|sync|contracts)/**/*.test.ts'],
      globalSetup: '<rootDir>/test/support/jestGlobalSetup.ts',
      globalTeardown: '<rootDir>/test/support/jestGlobalTeardown.ts',
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpEmulatorTest.ts'],
    },
  ],
};
