export default {
  globalSetup: './support/buildWebPlanner.js',
  maxWorkers: 1,
  testMatch: ['<rootDir>/*.test.js'],
  testTimeout: 90_000,
  transform: {},
};
