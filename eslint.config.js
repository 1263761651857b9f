const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

const NATIVE_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'react-native-background-fetch',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-geolocation-service',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-sensors',
  'react-native-share',
  'react-native-view-shot',
  'react-native-webview',
];

const toPaths = (names) => names.map((name) => `./src/${name}`);
const UI_LAYERS = ['screens', 'components', 'navigation', 'hooks'];
const IO_LAYERS = ['api', 'storage', 'services'];

// Imports run one way: screens, stores, then api, storage and services, then domain.
const IMPORT_ZONES = [
  {
    target: ['./src', './App.tsx', './index.js'],
    from: ['./dev', './test', './e2e', './scripts'],
  },
  {
    target: [
      './App.tsx',
      './dev',
      ...toPaths([...UI_LAYERS, 'stores', ...IO_LAYERS, 'domain']),
    ],
    from: './src/native',
  },
  { target: './src/components', from: './src/screens' },
  { target: './src/stores', from: toPaths(UI_LAYERS) },
  { target: toPaths(IO_LAYERS), from: toPaths([...UI_LAYERS, 'stores']) },
  {
    target: './src/domain',
    from: toPaths([...UI_LAYERS, 'stores', ...IO_LAYERS, 'i18n', 'theme']),
    except: ['schema.d.ts'],
  },
];

module.exports = [
  {
    ignores: [
      'android',
      'ios',
      'server/.venv',
      'vendor',
      'src/api/schema.d.ts',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    settings: { 'import/resolver': { typescript: {} } },
    rules: {
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
      // `void` marks a promise whose failure the callee already reports.
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // `const Name = observer(function Name() {})` is how MobX components get a display name.
      '@typescript-eslint/no-shadow': 'off',
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: ['src/native/**'],
    rules: { 'no-restricted-imports': ['error', { paths: NATIVE_LIBRARIES }] },
  },
];
