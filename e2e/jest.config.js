export default {
  globalSetup: './support/buildWebPlanner.js',
  maxWorkers: 2,
  testMatch: ['<rootDir>/*.test.js'],
  testTimeout: 90_000,
  transform: {},
};
