const UNCOMPILED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@dr.pogodin',
  '@sayem314',
  'react-native',
];
const RENDERING_DIRECTORIES = ['acceptance', 'components', 'screens'].map(
  name => `<rootDir>/test/${name}/`,
);

const sharedConfig = {
  preset: '@react-native/jest-preset',
  resolver: './test/support/resolver.js',
  testMatch: ['**/*.test.{ts,tsx}'],
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
};

module.exports = {
  // On a cold cache, lazily loaded React Native modules are transformed inside the first test.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      roots: ['<rootDir>/test'],
      testPathIgnorePatterns: RENDERING_DIRECTORIES,
    },
    {
      ...sharedConfig,
      displayName: 'ui',
      roots: RENDERING_DIRECTORIES,
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['./test/support/setUpRendering.ts'],
      // Timers of libraries fire only inside act(). The app's own timers use VirtualClock.
      fakeTimers: {
        enableGlobally: true,
        doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
      },
    },
  ],
};
