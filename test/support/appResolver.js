const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveReanimated = require('react-native-reanimated/jest/resolver');

/** Chains the resolvers of React Native and Reanimated, because Jest accepts only one. */
module.exports = (request, options) =>
  resolveReanimated(request, {
    ...options,
    defaultResolver: (nextRequest, nextOptions) =>
      resolveReactNative(nextRequest, { ...nextOptions, defaultResolver: options.defaultResolver }),
  });
