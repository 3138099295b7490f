const MISSING_IN_HERMES = 'Hermes does not implement this.';
const NATIVE_LIBRARIES = [
  '@10play/tentap-editor',
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@react-native-community/datetimepicker',
  'react-native-config',
  'react-native-contacts',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-nitro-sound',
  'react-native-permissions',
  'react-native-quick-base64',
  'react-native-quick-crypto',
  'react-native-video',
];
const DEV_IMPORTS = { group: ['**/dev/*'], message: 'Only tests may import from dev/.' };
const TEST_FILES = ['*.test.ts', '*.test.tsx'];

module.exports = {
  root: true,
  parser: '@typescript-eslint/parser',
  plugins: ['@typescript-eslint'],
  extends: ['eslint:recommended', 'plugin:@typescript-eslint/recommended'],
  env: { es2022: true, node: true },
  ignorePatterns: ['build/', 'test-results/', 'schema.d.ts', 'android/', 'ios/'],
  rules: {
    eqeqeq: 'error',
    '@typescript-eslint/no-unused-vars': [
      'error',
      { argsIgnorePattern: '^_', ignoreRestSiblings: true },
    ],
  },
  overrides: [
    { files: ['*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
    { files: ['server/**/*.js'], env: { browser: true, node: false } },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: [...TEST_FILES, 'e2e/**'],
      rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
    },
    {
      files: ['apps/mobile/**'],
      env: { jest: true },
      plugins: ['react-hooks', 'react-native'],
      extends: ['plugin:react-native-a11y/basic'],
      rules: {
        'react-hooks/rules-of-hooks': 'error',
        'react-hooks/exhaustive-deps': 'error',
        'react-native/no-color-literals': 'error',
        'react-native-a11y/has-accessibility-hint': 'off',
      },
    },
    {
      files: ['apps/mobile/src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          { name: 'TextDecoder', message: MISSING_IN_HERMES },
          { name: 'structuredClone', message: MISSING_IN_HERMES },
        ],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted', message: MISSING_IN_HERMES },
          { object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES },
          { object: 'Intl', property: 'RelativeTimeFormat', message: MISSING_IN_HERMES },
          { object: 'Intl', property: 'ListFormat', message: MISSING_IN_HERMES },
          { object: 'Intl', property: 'Segmenter', message: MISSING_IN_HERMES },
        ],
        'no-restricted-imports': ['error', { paths: NATIVE_LIBRARIES, patterns: [DEV_IMPORTS] }],
      },
    },
    {
      files: ['apps/mobile/src/services/native/**'],
      excludedFiles: TEST_FILES,
      rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
    },
  ],
};
