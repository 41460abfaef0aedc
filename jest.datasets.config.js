import baseConfig from './jest.config.js';

if (!process.env.DATASET_DIRECTORY) {
  throw new Error('DATASET_DIRECTORY must name the directory that holds the test datasets');
}

export default { ...baseConfig, testMatch: ['**/test/**/*.dataset.js'], testTimeout: 600_000 };
