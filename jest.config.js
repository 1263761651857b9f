const TRANSFORMED_PACKAGES = [
  '@meteocons',
  '@notifee',
  '@react-native[^/]*',
  '@react-navigation',
  'react-native[^/]*',
  'd3-path',
  'd3-shape',
  'kdbush',
  'mobx',
  'mobx-react-lite',
  'nanoid',
  'point-in-polygon-hao',
  'react-error-boundary',
  'robust-predicates',
  'suncalc',
  'supercluster',
];

/** @type {import('jest').Config} */
module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  testTimeout: 60_000,
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.svg$': '<rootDir>/test/support/svgTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
};
