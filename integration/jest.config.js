const nodeConfig = require('../jest.node.config');

module.exports = {
  ...nodeConfig,
  globalSetup: '<rootDir>/support/globalSetup.ts',
  globalTeardown: '<rootDir>/support/globalTeardown.ts',
  setupFilesAfterEnv: ['<rootDir>/support/jest.setup.ts'],
  testTimeout: 60_000,
  // The default on two cores is one worker, which is idle while it waits for the relay.
  maxWorkers: 2,
};
