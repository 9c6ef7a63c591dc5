const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-device-info',
  'react-native-geolocation-service',
  'react-native-localize',
  'react-native-maps',
  'react-native-mmkv',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-sensors',
  'react-native-share',
];
const PLAIN_DIRECTORIES = [
  'analysis',
  'export',
  'grading',
  'i18n',
  'recording',
  'sensors',
  'storage',
];
const REACT_DIRECTORIES = ['components', 'hooks', 'routes', 'screens', 'store', 'theme'];
const SOURCE_EXTENSIONS = ['.js', '.ts', '.tsx'];
const BROWSER_CODE_MESSAGE = 'The app contains no browser code.';

const browserLibraryPattern = {
  group: ['react-dom', 'react-native-web'],
  message: BROWSER_CODE_MESSAGE,
};
const deviceLibraryPattern = {
  group: DEVICE_LIBRARIES,
  message: 'Only src/native imports a device library. Use Services.',
};
const reactPattern = {
  group: ['react', 'react-*', '@react-*/*', 'styled-components'],
  message: 'This directory is plain TypeScript.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android/', 'build/', 'coverage/', 'ios/', 'vendor/'],
  settings: {
    'import/extensions': SOURCE_EXTENSIONS,
    'import/ignore': ['node_modules'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': { node: { extensions: SOURCE_EXTENSIONS } },
  },
  rules: {
    curly: 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          { target: ['./index.js', './App.tsx', './src'], from: ['./dev', './test'] },
          {
            target: ['./App.tsx', './dev', './src/*', './src/!(native)/**/*'],
            from: './src/native',
          },
          {
            target: PLAIN_DIRECTORIES.map(name => `./src/${name}`),
            from: REACT_DIRECTORIES.map(name => `./src/${name}`),
          },
        ],
      },
    ],
    'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
  },
  overrides: [
    {
      files: ['*.mjs'],
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['index.js', 'App.tsx', 'src/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        'no-restricted-globals': ['error', 'document', 'localStorage', 'navigator', 'window'],
        'no-restricted-imports': [
          'error',
          { patterns: [browserLibraryPattern, deviceLibraryPattern] },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: "Literal[value='web'], Property[key.name='web']",
            message: BROWSER_CODE_MESSAGE,
          },
        ],
        'react/jsx-no-literals': 'error',
      },
    },
    {
      files: ['*.web.*'],
      rules: {
        'no-restricted-syntax': ['error', { selector: 'Program', message: BROWSER_CODE_MESSAGE }],
      },
    },
    {
      files: ['dev/**'],
      rules: { 'no-restricted-imports': ['error', { patterns: [deviceLibraryPattern] }] },
    },
    {
      files: ['src/native/**'],
      rules: { 'no-restricted-imports': ['error', { patterns: [browserLibraryPattern] }] },
    },
    {
      files: PLAIN_DIRECTORIES.map(name => `src/${name}/**`),
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: [{ name: 'zustand', message: 'It imports React. Use zustand/vanilla.' }],
            patterns: [deviceLibraryPattern, reactPattern],
          },
        ],
      },
    },
  ],
};
