const reactNativeResolver = require('@react-native/jest-preset/jest/resolver');
const reanimatedResolver = require('react-native-reanimated/jest/resolver');

/** Jest accepts one resolver, so this chains Reanimated's to React Native's to the default. */
module.exports = function resolveModule(moduleName, options) {
  const { defaultResolver } = options;

  function resolveWithReactNative(name, chainedOptions) {
    return reactNativeResolver(name, { ...chainedOptions, defaultResolver });
  }

  return reanimatedResolver(moduleName, { ...options, defaultResolver: resolveWithReactNative });
};
