const preset = require('@react-native/jest-preset');

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  'standard-navigation',
  '@ui-kitten',
  'lucide-react-native',
  '@?firebase',
];

/** Tests of the phone app. */
module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  testMatch: [
    '<rootDir>/{components,constants,hooks,i18n,native,services,src,utils}/**/*.test.{ts,tsx}',
    '<rootDir>/tests/acceptance/**/*.test.{ts,tsx}',
  ],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  moduleNameMapper: { '^@/(.+)$': '<rootDir>/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/setUpAppTests.js'],
  transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  testTimeout: 180_000,
};
