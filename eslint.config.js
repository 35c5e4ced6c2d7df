const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];
const UI_DIRECTORIES = ['components', 'constants', 'i18n', 'navigation', 'src', 'styles', 'utils'];

const nativeOnlyLibraries = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    '@sayem314/*',
    'react-native-blob-util',
    'react-native-bootsplash',
    'react-native-permissions',
    'react-native-tts',
    'react-native-video',
    'react-native-vision-camera',
  ],
  message: 'Only native/ imports native-only libraries. Use useDependencies().',
};
const firebaseLibraries = { regex: '^firebase(/|$)', message: 'Only services/ calls Firebase.' };
const unsupportedUiImports = [
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'The barrel adds 1.9 MB. Use components/Icon.',
  },
  {
    group: ['@ui-kitten/components'],
    importNames: [
      'Autocomplete',
      'CircularProgressBar',
      'Datepicker',
      'Modal',
      'OverflowMenu',
      'Popover',
      'Select',
      'Toggle',
      'Tooltip',
      'TopNavigation',
    ],
    message: 'This component does not work on React Native 0.86. Use components/.',
  },
];

function forbidDirectories(directories) {
  return {
    regex: `^(@/|(\\.\\./)+)(${directories.join('|')})/`,
    message: 'This import runs against the layer order in docs/architecture.md.',
  };
}

/** Restricts the imports of `files`. No production code imports dev/ or tests/. */
function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [forbidDirectories(['dev', 'tests']), ...patterns] },
      ],
    },
  };
}

module.exports = [
  { ignores: ['android/', 'build/', 'ios/', '.dev-data/', 'test-results/'] },
  ...reactNativeConfig,
  {
    rules: {
      // `void promise` marks a promise that handles its own errors and is not awaited.
      'no-void': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['tests/**/*.js'],
    languageOptions: { globals: { jest: 'readonly', Request: 'readonly' } },
  },
  restrictImports(['index.js', 'scripts/**'], []),
  restrictImports(
    ['App.tsx', ...UI_DIRECTORIES.map(directory => `${directory}/**`)],
    [
      forbidDirectories(['functions', 'native']),
      { ...forbidDirectories(['services']), allowTypeImports: true },
      nativeOnlyLibraries,
      firebaseLibraries,
      ...unsupportedUiImports,
    ],
  ),
  restrictImports(
    ['hooks/**'],
    [forbidDirectories(['functions', 'native', 'src']), nativeOnlyLibraries, firebaseLibraries],
  ),
  restrictImports(
    ['dependencies/**', 'services/**'],
    [forbidDirectories([...UI_DIRECTORIES, 'functions', 'hooks', 'native']), nativeOnlyLibraries],
  ),
  restrictImports(['native/**'], [forbidDirectories(['functions', 'hooks', 'src'])]),
  restrictImports(
    ['functions/**'],
    [forbidDirectories([...UI_DIRECTORIES, 'dependencies', 'hooks', 'native', 'services'])],
  ),
  restrictImports(
    ['domain/**'],
    [{ regex: '^(@/(?!domain/)|react|firebase|node:)', message: 'domain/ is pure TypeScript.' }],
  ),
];
