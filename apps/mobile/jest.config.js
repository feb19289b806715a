/* global __dirname */
const { readdirSync } = require('node:fs');
const { join } = require('node:path');

const UNCOMPILED = [
  '(@?react-native|@?expo|@react-navigation|d3-)[^/]*',
  'nativewind',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
  'internmap',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.ts?(x)'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/testing/emptyStyles.ts',
    '^@/(.*)$': '<rootDir>/$1',
  },
  // Added to the preset's own rule, which skips the .mjs files that d3 ships.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED.join('|')})/)`],
  // A feature mocks its native modules by adding a file to this folder.
  setupFilesAfterEnv: readdirSync(join(__dirname, 'testing/setup')).map(
    (name) => `<rootDir>/testing/setup/${name}`,
  ),
});

module.exports = { projects: ['android', 'ios'].map(project), testTimeout: 120_000 };
