import { availableParallelism } from 'node:os';

export default {
  // Every worker runs a server with its own connection pool, and PostgreSQL allows 100 connections.
  maxWorkers: Math.min(4, availableParallelism()),
  roots: ['<rootDir>/core', '<rootDir>/backend', '<rootDir>/dev'],
  testMatch: ['**/test/**/*.test.js'],
  testTimeout: 30_000,
  transform: {},
};
