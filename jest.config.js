const UNCOMPILED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@dr.pogodin',
  '@sayem314',
  'react-native',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: './test/support/resolver.js',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  // On a cold cache, lazily loaded React Native modules are transformed inside the first test.
  testTimeout: 120_000,
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
};
