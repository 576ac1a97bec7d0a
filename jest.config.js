const { writeTimeZones, ZONES_REQUEST } = require('./bundling/timeZones');

/** Packages that ship JSX, Flow or ES modules only. */
const untranspiled = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@shopify',
  '@reduxjs',
  '@hookform',
  'd3-',
  'immer',
  'kdbush',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'supercluster',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  testEnvironment: './src/testing/serverEnvironment.js',
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: { [ZONES_REQUEST.source]: writeTimeZones() },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    './src/testing/native/install.ts',
    './src/testing/native/installScreenFakes.ts',
  ],
  setupFilesAfterEnv: ['./src/testing/cleanUp.ts'],
  // With an empty cache, a file's first test also compiles the whole app.
  testTimeout: 600_000,
};
