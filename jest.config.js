const expoPreset = require('jest-expo/jest-preset');

// Packages that ship untranspiled syntax or ES modules only. Each entry is a name prefix.
const TRANSPILED_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'expo',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setupJest.js'],
  testMatch: ['**/*.test.js', '**/*.test.jsx'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/browser/'],
  testTimeout: 60_000,
};
