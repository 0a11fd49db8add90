import { assertReleaseSources } from './releaseSources';

const ROOT_DIRECTORY = '/home/dev/tabaway';

test.each([
  ['dev/standIns/inbox.ts', 'dev/standIns/inbox.ts'],
  [`${ROOT_DIRECTORY}/test/support/builders.ts`, 'test/support/builders.ts'],
  ['src/../dev/phone/index.ts', 'dev/phone/index.ts'],
])('rejects the source %s', (source, expectedPath) => {
  expect(() => assertReleaseSources('android', ['App.tsx', source], ROOT_DIRECTORY)).toThrow(
    `The android bundle contains ${expectedPath}`,
  );
});

test.each([`${ROOT_DIRECTORY}/App.tsx`, 'node_modules/library/dev/index.js', 'device/index.ts'])(
  'accepts the source %s',
  source => {
    expect(() => assertReleaseSources('android', [source], ROOT_DIRECTORY)).not.toThrow();
  },
);
