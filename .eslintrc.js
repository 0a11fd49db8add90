const DEV_AND_TEST = ['**/dev/**', '**/test/**'];
const USER_INTERFACE = ['**/screens/**', '**/components/**', '**/navigation/**'];
const FIREBASE = ['/firebase', '/firebase-*'];
const SERVER = ['**/functions/src/**'];

/** Builds an override that forbids `files` (tests excepted) to import `forbiddenPatterns`. */
function restrictImports(files, forbiddenPatterns) {
  return {
    files,
    excludedFiles: ['*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              message:
                'Import lucide-react-native/icons/<name>: the index adds 2 MB to the bundle.',
            },
          ],
          patterns: [
            {
              group: [...DEV_AND_TEST, ...forbiddenPatterns],
              message: 'Imports run one way; see docs/architecture.md.',
            },
          ],
        },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2021: true },
  ignorePatterns: ['functions/lib', 'functions/build', 'test-results', 'android', 'ios'],
  rules: {
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    { files: ['test/**'], env: { jest: true, node: true } },
    restrictImports(['index.js', 'App.tsx', 'src/**'], SERVER),
    restrictImports(
      ['src/screens/**', 'src/components/**'],
      [...SERVER, ...FIREBASE, '**/store/**', '**/services/**'],
    ),
    restrictImports(['src/hooks/**'], [...SERVER, ...FIREBASE, ...USER_INTERFACE]),
    restrictImports(['src/store/**'], [...SERVER, ...FIREBASE, ...USER_INTERFACE, '**/hooks/**']),
    restrictImports(
      ['src/services/**'],
      [...SERVER, ...USER_INTERFACE, '**/hooks/**', '**/store/**'],
    ),
    restrictImports(['functions/src/**'], ['**/src/**', 'react', 'react-*']),
    restrictImports(['domain/**'], ['**/src/**', 'react', 'react-*', 'node:*', ...FIREBASE]),
  ],
};
