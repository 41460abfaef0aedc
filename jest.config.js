export default {
  roots: ['<rootDir>/core', '<rootDir>/backend', '<rootDir>/dev'],
  testMatch: ['**/test/**/*.test.js'],
  testTimeout: 30_000,
  transform: {},
};
