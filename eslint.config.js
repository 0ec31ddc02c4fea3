const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Lowest first. A feature imports only from the features listed before it.
const FEATURES = [
  'photos',
  'serviceTypes',
  'calendar',
  'reports',
  'notes',
  'due',
  'backup',
  'square',
  'customers',
  'customerImport',
  'onboarding',
  'settings',
];

// Lowest first. A layer imports only from the layers listed before it.
const LAYERS = [
  'utils',
  'database',
  'theme',
  'store',
  'hooks',
  'components',
  'features',
  'navigation',
];

function createOrderedZones(parentDirectory, names) {
  const directories = names.map(name => `${parentDirectory}/${name}`);
  return directories.slice(0, -1).map((target, index) => ({
    target,
    from: directories.slice(index + 1),
  }));
}

const DEVICE_MODULES = [
  'expo-*',
  '!expo-font',
  '!expo-image',
  '!expo-status-bar',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-image-picker',
];

// The package roots pull every icon, function or font weight into the bundle.
const PACKAGE_ROOTS = [
  'lucide-react-native',
  'date-fns',
  '@expo-google-fonts/montserrat',
  '@expo-google-fonts/lora',
].map(name => ({ name, message: 'Import by path to keep the bundle small.' }));

const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
].map(restriction => ({ ...restriction, message: 'Hermes does not implement it.' }));

const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|reduce|forEach|some|every|find|flatMap|take|drop|toArray)$/]' +
  ' > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]';

const TEST_FILES = ['**/*.test.{js,jsx}', 'tests/**'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'bench/.build/'] },
  expoConfig,
  { rules: { curly: 'error', 'no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['*.js', '.*.js', 'bench/**', 'dev/**', 'scripts/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['index.js', 'src/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.js'], from: ['./dev', './tests', './bench'] },
            { target: LAYERS.map(layer => `./src/${layer}`), from: './src/services' },
            ...createOrderedZones('./src', LAYERS),
            ...createOrderedZones('./src/features', FEATURES),
          ],
        },
      ],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'Buffer', 'Iterator'],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: 'Hermes has no iterator helpers.' },
      ],
    },
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: ['src/services/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: PACKAGE_ROOTS,
          patterns: [
            { group: DEVICE_MODULES, message: 'Only src/services imports device modules.' },
          ],
        },
      ],
    },
  },
]);
