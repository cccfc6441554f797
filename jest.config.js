const { transform } = require('jest-expo/jest-preset');

const ESM_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'expo',
  'immer',
  'lucide-react-native',
  'react-error-boundary',
  'react-native',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/__tests__/*.test.ts?(x)'],
  // Selects the JavaScript implementation of worklets, so Reanimated needs no mock.
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['./test/setup.ts'],
  // lucide-react-native resolves to .mjs files.
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
    '/node_modules/react-native-worklets/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  // React's scheduler keeps the setImmediate that it finds at import, and Testing Library then
  // replaces the fake clock. With a fake setImmediate, an update outside act() would never render.
  fakeTimers: { enableGlobally: true, doNotFake: ['setImmediate'] },
  // The first test of a file also transforms its modules when the cache is cold.
  testTimeout: 120_000,
};
