const { availableParallelism } = require('node:os');

// These packages ship ES modules or JSX, so Babel has to transform them.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'immer',
  'react-redux',
  '@reduxjs',
  '@iternio',
  '@mapbox',
  'flatbush',
  'flatqueue',
  'pbf',
  'suncalc',
];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: __dirname,
    testMatch,
    testEnvironment: '<rootDir>/test/support/environment.js',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/testHooks.js'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: require.resolve('./babel.config.js'),
          caller: { name: 'metro', bundler: 'jest', platform },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  maxWorkers: Math.min(4, availableParallelism()),
  testSequencer: '<rootDir>/test/support/sequencer.js',
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['<rootDir>/test/**/*.test.js', '!**/*.android.test.js']),
    createProject('android', [
      '<rootDir>/test/**/*.android.test.js',
      '<rootDir>/test/acceptance/*.test.js',
    ]),
  ],
};
