const { default: DefaultSequencer } = require('@jest/test-sequencer');

/**
 * Starts with one file of each platform. With an empty cache, two workers that start on the same
 * platform both spend a minute transforming the same modules.
 */
module.exports = class PlatformSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const projects = new Set(sortedTests.map((test) => test.context));
    const firstTests = [...projects].map((project) =>
      sortedTests.find((test) => test.context === project),
    );
    return [...new Set([...firstTests, ...sortedTests])];
  }
};
